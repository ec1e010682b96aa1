import { expect, tapNotification, test as baseTest, type TestMember } from "./support";
import { createShift, openRecordsTab } from "./support/attendance";
import { getButton, getField } from "./support/forms";
import { openPayrollTab, selectPreviousMonth, shareFile } from "./support/payroll";

/** Mina worked 8 hours on 10 February and 30 minutes on the 11th, at $32.25: $274.13. */
const test = baseTest.extend<{ team: { admin: TestMember; worker: TestMember } }>({
  async team({ accounts, clock }, use) {
    const admin = await accounts.createAdmin();
    const worker = await accounts.createWorker(admin, { hourlyRate: 3225 });
    await createShift(worker, clock, "2027-02-10T09:00:00-05:00", 480);
    await createShift(worker, clock, "2027-02-11T22:00:00-05:00", 30);
    await use({ admin, worker });
  },
});

test("Payroll and the member's records show the same totals", async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await openPayrollTab(page);
  await selectPreviousMonth(page, "February");
  await expect(page.getByText("Night 30m · Overtime 0m")).toBeVisible();

  await getButton(page, /Mina Kim 8h30m · \$32\.25 \$274\.13/).click();

  await expect(page.getByText("510 minutes")).toBeVisible();
  await expect(page.getByText("$274.13").last()).toBeVisible();
});

test("an admin exports both files", async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await openPayrollTab(page);
  await selectPreviousMonth(page, "February");

  await getButton(page, "Export").click();
  const csv = await shareFile(page, /CSV file/);
  await getButton(page, "Export").click();
  const xlsx = await shareFile(page, /Excel workbook/);

  expect(csv.content.toString()).toContain('"Mina Kim",510,8.50,30,0,274.13,"USD"');
  expect(xlsx.name).toMatch(/payroll 2027-02\.xlsx$/);
  expect(xlsx.content.includes("xl/worksheets/sheet2.xml")).toBe(true);
});

test("a worker shares their statement", async ({ team, openApp }) => {
  const page = await openApp(team.worker);
  await openRecordsTab(page);
  await selectPreviousMonth(page, "February");

  const statement = (await shareFile(page, "Share statement")).content.toString();

  expect(statement).toContain("$274.13");
  expect(statement).toContain("510 minutes");
});

test("a worker sees the month close and reopen", async ({ team, openApp, server }) => {
  const workerPage = await openApp(team.worker);
  const adminPage = await openApp(team.admin);
  await openPayrollTab(adminPage);
  await selectPreviousMonth(adminPage, "February");

  await getButton(adminPage, "Close February").click();
  await getButton(adminPage, "Close month").click();
  await expect(adminPage.getByText("February 2027 · closed")).toBeVisible();

  await expect.poll(() => server.listPushes(team.worker.id)).toHaveLength(1);
  const [push] = await server.listPushes(team.worker.id);
  await tapNotification(workerPage, push?.data ?? {});
  const closedBanner = workerPage.getByText(/is closed\. Its totals are final/);
  await expect(closedBanner).toBeVisible();

  await getButton(adminPage, "Reopen").click();
  await getButton(adminPage, "Reopen month").click();
  await expect(adminPage.getByText("February 2027 · open")).toBeVisible();
  await expect(closedBanner).toBeHidden();
});

test("setting a missing rate lets the month close", async ({ accounts, clock, openApp }) => {
  const admin = await accounts.createAdmin();
  await createShift(await accounts.createWorker(admin), clock, "2027-02-10T09:00:00-05:00", 60);
  const page = await openApp(admin);
  await openPayrollTab(page);
  await selectPreviousMonth(page, "February");
  await expect(page.getByText("1 missing rate to settle before you close February.")).toBeVisible();

  await getButton(page, "Review").click();
  await getButton(page, /Rate not set/).click();
  await getField(page, "New rate").fill("18.50");
  await getButton(page, "Save rate").click();
  await getButton(page, "Back to Payroll").click();

  await expect(getButton(page, "Close February")).toBeVisible();
});
