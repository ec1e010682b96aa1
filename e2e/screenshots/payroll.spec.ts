import { capture, expect, setOffline, test } from "../support";
import { createShift, openRecordsTab, sendTap } from "../support/attendance";
import { getButton } from "../support/forms";
import { openPayrollTab, selectPreviousMonth, shareFile } from "../support/payroll";
import { captureBusyState, captureOfflineState, LONG_NAME } from "../support/states";

test("current month", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openPayrollTab(page);
  await expect(page.getByText("February isn’t closed yet.")).toBeVisible();
  await capture(page, "payroll/current");
  await getButton(page, "Review").click();
  await expect(page.getByText("Settle before closing")).toBeVisible();
  await capture(page, "payroll/review");
  // The list reads the month's query, so it has no loading or error state of its own.
  await captureOfflineState(page, "payroll/review-offline");
  await getButton(page, "Back").click();
  await getButton(page, "Export").click();
  await capture(page, "payroll/export");
  await setOffline(page, true);
  await getButton(page, /CSV file/).click();
  await expect(page.getByText("Couldn’t export")).toBeVisible();
  await capture(page, "payroll/export-offline");
});

test("statement", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("amara"));
  await openRecordsTab(page);
  await selectPreviousMonth(page, "February");
  await selectPreviousMonth(page, "January");
  await expect(page.getByText(/is closed/)).toBeVisible();
  await capture(page, "payroll/records-closed");
  const { content } = await shareFile(page, "Share statement");
  const statementPage = await page.context().newPage();
  await statementPage.setContent(content.toString());
  await statementPage.pdf({ path: "screenshots/payroll/statement.pdf", format: "A4" });
});

test("closing and reopening", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openPayrollTab(page);
  await selectPreviousMonth(page, "February");
  await expect(getButton(page, "Close February")).toBeVisible();
  await capture(page, "payroll/ready");
  await getButton(page, "Close February").click();
  await capture(page, "payroll/close");
  await captureBusyState(getButton(page, "Close month"), "payroll/close-busy", /\/close/);
  await expect(page.getByText("February 2027 · closed")).toBeVisible();
  await capture(page, "payroll/closed");
  await getButton(page, "Reopen").click();
  await capture(page, "payroll/reopen");
});

test("long names and a missing rate", async ({ accounts, clock, openApp }) => {
  const admin = await accounts.createAdmin({ workplace: { currency: "KRW" } });
  const unpaidWorker = await accounts.createWorker(admin, { displayName: LONG_NAME });
  const paidWorker = await accounts.createWorker(admin, { hourlyRate: 9_800_000 });
  await createShift(unpaidWorker, clock, "2027-03-02T09:00:00-05:00", 300);
  await createShift(paidWorker, clock, "2027-03-03T09:00:00-05:00", 1100);
  await sendTap(paidWorker, "in", 20 * 60);
  const page = await openApp(admin);
  await openPayrollTab(page);
  await expect(page.getByText(LONG_NAME).last()).toBeVisible();
  await capture(page, "payroll/long-text");
});

test("empty", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await openPayrollTab(page);
  await expect(page.getByText("No hours in March")).toBeVisible();
  await capture(page, "payroll/empty");
});
