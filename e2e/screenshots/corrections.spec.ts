import { capture, expect, pickDateTime, setOffline, test } from "../support";
import { getDayCell, openRecordsTab, sendTap } from "../support/attendance";
import {
  fileCorrection,
  getPickerField,
  openCorrectionsList,
  openDay,
  saveAndApprove,
  sendRequest,
} from "../support/corrections";
import { getButton } from "../support/forms";
import { captureBusyState, LONG_NAME } from "../support/states";

test("a worker's requests", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openRecordsTab(page);
  await expect(page.getByText(/1 correction pending/)).toBeVisible();
  await capture(page, "corrections/records");

  await getDayCell(page, "March 8").click();
  await expect(page.getByText(/Approved by/)).toBeVisible();
  await capture(page, "corrections/day-approved");

  await getButton(page, "Back").click();
  await getDayCell(page, "March 17").click();
  await expect(page.getByText(/Waiting for a manager/)).toBeVisible();
  await capture(page, "corrections/day-pending");

  await page.getByText("Withdraw", { exact: true }).click();
  await expect(page.getByText("Withdraw this request?")).toBeVisible();
  await capture(page, "corrections/withdraw");
});

test("the form", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openDay(page, "March 17");
  await getButton(page, "Request correction").click();
  await pickDateTime(getPickerField(page, "End time"), "16:15");
  await expect(page.getByText("3h14m")).toBeVisible();
  await capture(page, "corrections/form");

  await pickDateTime(getPickerField(page, "Start time"), "12:00");
  await getButton(page, "Send request").click();
  await expect(page.getByText(/This overlaps/)).toBeVisible();
  await capture(page, "corrections/form-errors");

  await page.getByText("Remove shift").click();
  await page.getByText("Tapped by mistake").click();
  await setOffline(page, true);
  await getButton(page, "Send request").click();
  await expect(page.getByText("Retry")).toBeVisible();
  await capture(page, "corrections/form-void-offline");
});

test("a missed shift on a daylight-saving night", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await openDay(page, "March 13");
  await getButton(page, "Add a missed shift").click();
  await expect(page.getByText("Choose both times")).toBeVisible();
  await capture(page, "corrections/form-add");

  await pickDateTime(getPickerField(page, "Start time"), "22:00");
  await pickDateTime(getPickerField(page, "End time"), "02:30");
  await expect(page.getByText("After the clocks changed")).toBeVisible();
  await capture(page, "corrections/form-clock-change");

  await page.getByText("After the clocks changed").click();
  await sendRequest(page, "I covered the night shift.");
  await expect(page.getByText(/Waiting for a manager/)).toBeVisible();
  await capture(page, "corrections/day-missed");
});

test("a tap conflict", async ({ accounts, openApp }) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  await sendTap(worker, "out", 90);
  const page = await openApp(worker);
  await page.getByText("Review", { exact: true }).click();
  await expect(page.getByText("Choose both times")).toBeVisible();
  await capture(page, "corrections/form-conflict");
});

test("the admin's list", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openCorrectionsList(page);
  await expect(page.getByText("2 waiting for you")).toBeVisible();
  await capture(page, "corrections/pending");

  await getButton(page, "Reject").first().click();
  await getButton(page, "Reject request").click();
  await expect(page.getByText("Write a note to say why.")).toBeVisible();
  await capture(page, "corrections/reject");

  await getButton(page, "Cancel").click();
  await page.getByText("Decided").click();
  await expect(page.getByText(/Rejected by/)).toBeVisible();
  await capture(page, "corrections/decided");
});

test("the list without data", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await openCorrectionsList(page);
  await expect(page.getByText("Nothing waiting for you")).toBeVisible();
  await capture(page, "corrections/empty");

  await page.getByText("Decided").click();
  await capture(page, "corrections/decided-empty");
});

test("a refused approval", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin, { displayName: LONG_NAME });
  const proposal = {
    type: "add",
    proposedStart: "2027-03-22T22:30:00",
    proposedEnd: "2027-03-23T10:45:00",
  } as const;
  await fileCorrection(worker, proposal, "I did the stocktake overnight. ".repeat(4));
  await fileCorrection(worker, proposal, "I did the stocktake overnight. ".repeat(4));
  const page = await openApp(admin);
  await openCorrectionsList(page);
  const approveButton = getButton(page, "Approve").first();
  await captureBusyState(approveButton, "corrections/approval-busy", /\/decide$/);
  await expect(page.getByText("1 waiting for you")).toBeVisible();
  await getButton(page, "Approve").click();
  await expect(page.getByText(/This overlaps/)).toBeVisible();
  await capture(page, "corrections/approval-refused");
});

test("the reminder", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByText("Shift reminder").click();
  await page.getByText("After 9 hours").click();
  await capture(page, "corrections/reminder");
});

test("a forgotten shift, filed by the admin", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await page.getByRole("button", { name: /Tom Novak.*Needs correction/ }).click();
  await pickDateTime(getPickerField(page, "End time"), "22:00");
  await expect(page.getByLabel(/^[56] hours/)).toBeVisible();
  await capture(page, "corrections/form-open-shift");

  await saveAndApprove(page, "Tom left at closing time.");
  await expect(page.getByText(/^Approved by/)).toBeVisible();
  await capture(page, "corrections/day-admin");
});
