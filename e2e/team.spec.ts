import { expect, pickDateTime, test } from "./support";
import { getButton, getField, openSettingsRow, submitInviteCode } from "./support/forms";
import { openMember, openWorkersTab } from "./support/team";

test("an admin sets a rate, and the worker reads it in their history", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const adminPage = await openApp(admin);

  await openMember(adminPage, "Mina Kim");
  await getButton(adminPage, "Set rate").click();
  await getField(adminPage, "New rate").fill("18.5");
  await getButton(adminPage, "Save rate").click();

  await expect(adminPage.getByText("$18.50", { exact: true })).toBeVisible();
  const workerPage = await openApp(worker);
  await openSettingsRow(workerPage, "Your history");
  await expect(workerPage.getByText("$18.50/h from Mar 24, 2027")).toBeVisible();
});

test("a backdated rate needs a confirmation and is marked in the history", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  await accounts.createWorker(admin, { hourlyRate: 1850 });
  const page = await openApp(admin);
  await openMember(page, "Mina Kim");
  await getButton(page, "Change rate").click();
  await getField(page, "New rate").fill("17");
  await pickDateTime(getButton(page, /^Takes effect on/), "2027-03-01");

  await getButton(page, "Save rate").click();
  await getButton(page, "Backdate rate").click();

  await expect(page.getByText("Backdated", { exact: true })).toBeVisible();
  await expect(page.getByText("From Mar 1, 2027", { exact: true })).toBeVisible();
});

test("the roster follows a worker's taps without a refresh", async ({
  accounts,
  clock,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin, { hourlyRate: 1850 });
  const adminPage = await openApp(admin);
  const workerPage = await openApp(worker);
  await expect(adminPage.getByText("Working now · 0 of 2")).toBeVisible();

  await getButton(workerPage, "Start work").click();
  await expect(adminPage.getByText("Working now · 1 of 2")).toBeVisible();

  await clock.advance({ minutes: 2 });
  await expect(getButton(adminPage, /^Mina Kim, Since/)).toContainText("2m");

  await getButton(workerPage, "End work").click();
  await expect(getButton(adminPage, /^Mina Kim, Ended/)).toBeVisible();
});

test("a worker sees their deactivation and reactivation at once", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const workerPage = await openApp(await accounts.createWorker(admin));
  const adminPage = await openApp(admin);
  await expect(getButton(workerPage, "Start work")).toBeVisible();
  await openMember(adminPage, "Mina Kim");

  await getButton(adminPage, "Deactivate").click();
  await getButton(adminPage, "Yes, deactivate").click();

  await expect(workerPage.getByText(/You no longer work at Juniper Café/)).toBeVisible();
  await expect(workerPage.getByRole("tab", { name: "Messages" })).toBeHidden();

  await getButton(adminPage, "Reactivate").click();
  await getButton(adminPage, "Yes, reactivate").click();

  await expect(getButton(workerPage, "Start work")).toBeVisible();
});

test("an admin hands the workplace over and leaves", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const workerPage = await openApp(await accounts.createWorker(admin));
  const adminPage = await openApp(admin);
  await openMember(adminPage, "Mina Kim");
  await getButton(adminPage, "Make manager").click();
  await getButton(adminPage, "Yes, make manager").click();
  await expect(workerPage.getByRole("tab", { name: "Workers" })).toBeVisible();
  await getButton(adminPage, "Back").click();

  await openSettingsRow(adminPage, "Leave workplace");
  await getButton(adminPage, "Leave").click();

  await expect(adminPage.getByText(/You no longer work at Juniper Café/)).toBeVisible();
});

test("someone joins with a regenerated code and appears in the list", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const adminPage = await openApp(admin);
  await getButton(adminPage, "Get a new code").click();
  await getButton(adminPage, "Replace code").click();
  const code = adminPage.getByText(/^[2-9A-Z]{6}$/);
  await expect(code).not.toHaveText(admin.membership.workplace.inviteCode ?? "");
  const newCode = await code.innerText();
  await openWorkersTab(adminPage);

  await submitInviteCode(await openApp(await accounts.createUser()), newCode);

  await expect(getButton(adminPage, /^Mina Kim.*Rate not set/)).toBeVisible();
});

test("changed workplace settings appear in the history", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await openWorkersTab(page);
  await getButton(page, "Workplace settings").click();
  await getField(page, "Weekly overtime after").fill("37.5");

  await getButton(page, "Save changes").click();
  await getButton(page, "Workplace history").click();

  await expect(page.getByText("Weekly overtime after: 40h00m → 37h30m")).toBeVisible();
});
