import type { Page } from "@playwright/test";

import { joinWorkplace } from "../src/api/generated/sdk.gen";
import { expect, pickDateTime, test, type TestMember } from "./support";
import type { Accounts } from "./support/Accounts";
import { createShift, listShifts, sendTap } from "./support/attendance";
import { completeSignatureForm, openContractToSign } from "./support/contracts";
import {
  fileCorrection,
  getPickerField,
  openCorrectionsList,
  saveAndApprove,
} from "./support/corrections";
import { chooseOption, createAccount, getButton, getField } from "./support/forms";
import { openPayrollTab, shareFile } from "./support/payroll";
import { openMember } from "./support/team";

async function joinByCode(
  accounts: Accounts,
  displayName: string,
  inviteCode: string,
): Promise<TestMember> {
  const user = await accounts.createUser({ displayName });
  const { data: membership } = await joinWorkplace({ client: user.client, body: { inviteCode } });
  return { ...user, workplaceId: membership.workplaceId, membership };
}

async function saveRate(page: Page, amount: string): Promise<void> {
  await getField(page, "New rate").fill(amount);
  await getButton(page, "Save rate").click();
}

/** The owner does everything on their phone. The workers' taps and requests go through the API. */
test("an owner runs a month, from a new account to the closed payroll", async ({
  accounts,
  clock,
  openApp,
}) => {
  test.setTimeout(120_000);
  await clock.set("2027-03-01T08:00:00-05:00");
  const page = await openApp();

  const inviteCode = await test.step("creates the workplace", async () => {
    await createAccount(page, accounts, "Dana Ortiz");
    await getButton(page, /Create a workplace/).click();
    await getField(page, "Workplace name").fill("Olive & Thyme");
    await chooseOption(page, "Currency", "US Dollar");
    await getButton(page, "Create workplace").click();
    await expect(page.getByText("0 of 4 done")).toBeVisible();
    return page.getByText(/^[2-9A-Z]{6}$/).innerText();
  });

  const mina = await joinByCode(accounts, "Mina Kim", inviteCode);
  const tom = await joinByCode(accounts, "Tom Novak", inviteCode);

  await test.step("sets the rates of two hires", async () => {
    await expect(page.getByText("Needs attention · 2")).toBeVisible();
    await getButton(page, /^Set hourly rates/).click();
    await saveRate(page, "18");
    await getButton(page, /^Tom Novak Rate not set/).click();
    await saveRate(page, "15");
    await expect(page.getByText("2 of 4 done")).toBeVisible();
  });

  await test.step("requires a document", async () => {
    await getButton(page, /^Set document rules/).click();
    await getButton(page, /^Food handler card/).click();
    await getButton(page, "Save").click();
    await expect(page.getByText("1 required document")).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("sends a contract with a higher wage, which Mina signs", async () => {
    await getButton(page, /^Send a first contract/).click();
    await getButton(page, "New contract").click();
    await page.getByRole("radio", { name: "Mina Kim" }).click();
    await getField(page, "Hourly wage").fill("20");
    await getField(page, "Weekly hours").fill("24");
    await getField(page, "Duties").fill("Barista");
    await getButton(page, "Send").click();
    await getButton(page, "Send contract").click();

    const minaPage = await openApp(mina);
    await openContractToSign(minaPage);
    await completeSignatureForm(minaPage);
    await getButton(minaPage, "Sign").click();
    await expect(page.getByText(/^Signed by Mina Kim/)).toBeVisible({ timeout: 45_000 });
    await minaPage.context().close();

    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
    await expect(getButton(page, "Contracts, 1 signed")).toBeVisible();
    await expect(page.getByText("Set up your workplace")).toBeHidden();
  });

  await test.step("approves Mina's earlier start", async () => {
    await clock.set("2027-03-10T12:00:00-05:00");
    await createShift(mina, clock, "2027-03-08T09:10:00-05:00", 470);
    await createShift(tom, clock, "2027-03-09T09:00:00-05:00", 240);
    const [shift] = await listShifts(mina);
    await fileCorrection(mina, { shiftId: shift?.id, proposedStart: "2027-03-08T09:00:00" });

    await openCorrectionsList(page);
    await getButton(page, "Approve").click();
    await expect(page.getByText("Nothing waiting for you")).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("adds the shift that Mina ended without starting it", async () => {
    await clock.set("2027-03-17T13:00:00-04:00");
    await sendTap(mina, "out");

    await page.getByText(/End not recorded/).click();
    await pickDateTime(getPickerField(page, "Start time"), "09:00");
    await saveAndApprove(page, "The start was never tapped.");
    await expect(page.getByText("Approved by Dana Ortiz today")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(page.getByText(/Needs attention/)).toBeHidden();
  });

  await test.step("deactivates Tom, who left without ending work", async () => {
    await clock.set("2027-03-26T09:00:00-04:00");
    await sendTap(tom, "in");
    await clock.advance({ hours: 6 });

    await openMember(page, "Tom Novak");
    await getButton(page, "Deactivate").click();
    await expect(page.getByText(/Tom Novak is still clocked in/)).toBeVisible();
    await getButton(page, "Yes, deactivate").click();
    await expect(getButton(page, "Reactivate")).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("settles Tom's open shift in April", async () => {
    await clock.advance({ hours: 6 * 24 });
    await openPayrollTab(page);
    await expect(page.getByText("March isn’t closed yet.")).toBeVisible();
    await getButton(page, "View").click();
    await expect(page.getByText("1 open shift to settle before you close March.")).toBeVisible();

    await getButton(page, "Review").click();
    await getButton(page, /^Tom Novak Open shift/).click();
    await getButton(page, "Correct shift").click();
    await pickDateTime(getPickerField(page, "Start time"), "08:00");
    await pickDateTime(getPickerField(page, "End time"), "12:00");
    await saveAndApprove(page, "Tom left at noon.");
    await expect(page.getByText("Approved by Dana Ortiz today").last()).toBeVisible();
    await getButton(page, "Back").click();
    await getButton(page, "Back to Payroll").click();
  });

  await test.step("closes March and exports it", async () => {
    await getButton(page, "Close March").click();
    await getButton(page, "Close month").click();
    await getButton(page, "Export March").click();
    const csv = (await shareFile(page, /CSV file/)).content.toString();

    await expect(page.getByText("$360.00")).toBeVisible();
    expect(csv).toContain('"Mina Kim",720,12.00,0,0,240.00,"USD"');
    expect(csv).toContain('"Tom Novak",480,8.00,0,0,120.00,"USD"');
  });
});
