import { expect, pickDateTime, test } from "./support";
import { createShift, getClockButton, listShifts, sendTap } from "./support/attendance";
import {
  fileCorrection,
  getCorrectionStatus,
  getPickerField,
  openCorrectionsList,
  openDay,
  saveAndApprove,
  sendRequest,
} from "./support/corrections";
import { getButton } from "./support/forms";

/** The worker has one shift, yesterday from 09:10 to 12:30. */
async function createTeam(accounts, clock) {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin, { displayName: "Mina Kim" });
  await createShift(worker, clock, "2027-03-23T09:10:00-04:00", 200);
  return { admin, worker };
}

async function requestEarlierStart(worker) {
  const [shift] = await listShifts(worker);
  return fileCorrection(worker, { shiftId: shift.id, proposedStart: "2027-03-23T09:00:00" });
}

test("acceptance 5: approval moves the start from 09:10 to 09:00", async ({
  accounts,
  clock,
  openApp,
}) => {
  const { admin, worker } = await createTeam(accounts, clock);
  const correction = await requestEarlierStart(worker);
  const page = await openApp(admin);
  await openCorrectionsList(page);

  await getButton(page, "Approve").click();

  await expect(page.getByText("Nothing waiting for you")).toBeVisible();
  expect(await listShifts(worker)).toMatchObject([{ start: "2027-03-23T09:00:00-04:00" }]);
  expect(await getCorrectionStatus(worker, correction.id)).toBe("approved");
});

test("acceptance 6: Reject with an empty note shows an error and stays pending", async ({
  accounts,
  clock,
  openApp,
}) => {
  const { admin, worker } = await createTeam(accounts, clock);
  const correction = await requestEarlierStart(worker);
  const page = await openApp(admin);
  await openCorrectionsList(page);

  await getButton(page, "Reject").click();
  await getButton(page, "Reject request").click();

  await expect(page.getByText("Write a note to say why.")).toBeVisible();
  expect(await getCorrectionStatus(worker, correction.id)).toBe("pending");
});

test("a worker files a request and sees the admin's rejection arrive", async ({
  accounts,
  clock,
  openApp,
}) => {
  const { admin, worker } = await createTeam(accounts, clock);
  const [workerPage, adminPage] = [await openApp(worker), await openApp(admin)];
  await openCorrectionsList(adminPage);
  await openDay(workerPage, "March 23");

  await getButton(workerPage, "Request correction").click();
  await pickDateTime(getPickerField(workerPage, "Start time"), "09:00");
  await expect(workerPage.getByText("3h30m")).toBeVisible();
  await sendRequest(workerPage, "I opened the shop first.");
  await expect(workerPage.getByText("Waiting for a manager · sent today")).toBeVisible();

  await getButton(adminPage, "Reject").click();
  await adminPage.getByRole("textbox", { name: "Note" }).fill("Jun opened that day.");
  await getButton(adminPage, "Reject request").click();

  await expect(workerPage.getByText("Rejected by Dana Ortiz today")).toBeVisible();
  await expect(workerPage.getByText("“Jun opened that day.”")).toBeVisible();
});

test("a worker withdraws a request", async ({ accounts, clock, openApp }) => {
  const { worker } = await createTeam(accounts, clock);
  const correction = await requestEarlierStart(worker);
  const page = await openApp(worker);
  await openDay(page, "March 23");

  await page.getByText("Withdraw", { exact: true }).click();
  await getButton(page, "Withdraw request").click();

  await expect(getButton(page, "Request correction")).toBeVisible();
  expect(await getCorrectionStatus(worker, correction.id)).toBe("withdrawn");
});

test("the prompt for a forgotten shift files a request and frees Start work", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  await sendTap(worker, "in", 26 * 60);
  const page = await openApp(worker);

  await page.getByText("Review", { exact: true }).click();
  await pickDateTime(getPickerField(page, "End time"), "17:00");
  await sendRequest(page, "Forgot to end work");
  await expect(page.getByText("Waiting for a manager · sent today")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getClockButton(page, "Start work")).toBeVisible();
  await expect(page.getByText("Your correction is pending")).toBeVisible();
});

test("an admin files and approves a correction from a tap conflict", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await sendTap(worker, "out", 90);
  const page = await openApp(admin);

  await page.getByText(/End not recorded/).click();
  await pickDateTime(getPickerField(page, "Start time"), "07:00");
  await saveAndApprove(page, "The start was never tapped.");

  await expect(page.getByText("Approved by Dana Ortiz today")).toBeVisible();
  expect(await listShifts(worker)).toMatchObject([{ start: "2027-03-24T07:00:00-04:00" }]);
});

test("a night shift asks about a skipped time and counts elapsed minutes", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker, { contextOptions: { timezoneId: "Asia/Seoul" } });
  await openDay(page, "March 13");
  await getButton(page, "Add a missed shift").click();

  await pickDateTime(getPickerField(page, "Start time"), "22:00");
  await pickDateTime(getPickerField(page, "End time"), "02:30");
  await page.getByText("After the clocks changed").click();

  await expect(getPickerField(page, "End time")).toContainText("3:30 AM");
  await expect(page.getByText("4h30m")).toBeVisible();
});
