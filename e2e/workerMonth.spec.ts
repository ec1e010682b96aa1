import type { Page } from "@playwright/test";

import {
  closeMonth,
  decideCorrection,
  listCorrections,
  listMemberships,
  setRate,
} from "../src/api/generated/sdk.gen";
import { expect, pickDateTime, setOffline, test, type TestMember } from "./support";
import { getDayCell, openRecordsTab, waitForCachedQuery } from "./support/attendance";
import { getBubble, openThread, postMessages, sendText } from "./support/chat";
import { completeSignatureForm, createSentContract, openContractToSign } from "./support/contracts";
import { addDocumentType, addPages } from "./support/documents";
import { createAccount, getButton, openSettingsRow, submitInviteCode } from "./support/forms";
import { shareFile } from "./support/payroll";

const BOOKSHOP = { name: "Harbor Books", timeZone: "America/Halifax", currency: "CAD" };

// The managers act through the API. The worker uses only the app.
async function setWorkerRate({ client }: TestMember, hourlyRate: number) {
  const { items } = (await listMemberships({ client })).data;
  const membership = items.find(({ role }) => role === "worker");
  await setRate({ client, path: { membershipId: membership.id }, body: { hourlyRate } });
  return membership;
}

async function approvePendingCorrections({ client }: TestMember) {
  const { items } = (await listCorrections({ client, query: { status: "pending" } })).data;
  for (const { id: correctionId } of items) {
    await decideCorrection({ client, path: { correctionId }, body: { status: "approved" } });
  }
}

async function switchWorkplace(page: Page, name: string) {
  await getButton(page, /switch workplace$/).click();
  await page.getByRole("radio", { name }).click();
  await getButton(page, `${name}, switch workplace`).waitFor();
}

async function tapClock(page: Page, label: "Start work" | "End work") {
  await getButton(page, label).click();
  await getButton(page, label === "Start work" ? "End work" : "Start work").waitFor();
}

async function sendCorrection(page: Page, reason: string) {
  await page.getByText(reason, { exact: true }).click();
  await getButton(page, "Send request").click();
  await expect(page.getByText("Waiting for a manager · sent today")).toBeVisible();
  await getButton(page, "Back").click();
}

test("a worker with two jobs and bad reception completes a month", async ({
  accounts,
  clock,
  openApp,
  server,
}) => {
  test.slow();
  await clock.set("2027-03-01T08:30:00-05:00");
  const cafeAdmin = await accounts.createAdmin();
  const shopAdmin = await accounts.createAdmin({ displayName: "Sam Reed", workplace: BOOKSHOP });
  const page = await openApp();
  const pendingSyncPill = page.getByText("Pending sync");

  async function restartAt(time: string) {
    await clock.set(time);
    await page.reload();
  }

  await test.step("sign up and join both workplaces", async () => {
    await createAccount(page, accounts, "Mina Kim");
    await submitInviteCode(page, shopAdmin.membership.workplace.inviteCode);
    await getButton(page, "Harbor Books, switch workplace").click();
    await submitInviteCode(page, cafeAdmin.membership.workplace.inviteCode);
    await expect(getButton(page, /Rate not set/)).toBeVisible();
  });

  const membership = await setWorkerRate(cafeAdmin, 1800);
  await setWorkerRate(shopAdmin, 2000);

  await test.step("sign the café's contract", async () => {
    const fields = {
      startDate: "2027-03-01",
      hourlyRate: 1800,
      weeklyHours: 24,
      duties: "Barista",
    };
    await createSentContract(cafeAdmin, { membership }, { fields });
    await openContractToSign(page);
    await completeSignatureForm(page);
    await getButton(page, "Sign").click();
    await expect(page.getByText(/^Signed by Mina Kim/)).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("upload a work permit", async () => {
    await addDocumentType(cafeAdmin);
    await getButton(page, /^Documents, 1 missing/).click();
    await getButton(page, /Work permit.*Missing/).click();
    await addPages(page, "Front");
    await pickDateTime(getButton(page, "Expiry date (optional)"), "2027-04-10");
    await getButton(page, "Upload").click();
    await expect(getButton(page, /Valid until Apr 10.*Submitted/)).toBeVisible();
    await waitForCachedQuery(page, "getDocumentRequirements");
  });

  await test.step("work 4 hours at each job offline, with a restart in between", async () => {
    await setOffline(page, true);
    await restartAt("2027-03-02T09:00:00-05:00");
    await tapClock(page, "Start work");
    await restartAt("2027-03-02T13:00:30-05:00");
    await tapClock(page, "End work");
    await switchWorkplace(page, "Harbor Books");
    await restartAt("2027-03-02T16:00:00-04:00");
    await tapClock(page, "Start work");
    await switchWorkplace(page, "Juniper Café");
    await expect(page.getByText("You’re still working at Harbor Books")).toBeVisible();
    await page.getByText("Switch", { exact: true }).click();
    await getButton(page, "End work").waitFor();
    await restartAt("2027-03-02T20:00:30-04:00");
    await tapClock(page, "End work");
    await setOffline(page, false);
    await expect(getButton(page, /CA\$80\.00 so far/)).toBeVisible();
    await switchWorkplace(page, "Juniper Café");
    await expect(getButton(page, /^\$72\.00 so far/)).toBeVisible();
  });

  await test.step("start work while the server's first answer is lost", async () => {
    await restartAt("2027-03-15T09:00:00-04:00");
    await page.route("**/attendance/tap?*", (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await tapClock(page, "Start work");
    await expect(pendingSyncPill).toBeHidden();
  });

  await test.step("forget to end work, and correct it the next morning", async () => {
    await restartAt("2027-03-16T08:00:00-04:00");
    await expect(page.getByText("Did you forget to end work?")).toBeVisible();
    await page.getByText("Review", { exact: true }).click();
    await pickDateTime(getButton(page, /^End time/), "17:01");
    await sendCorrection(page, "Forgot to end");
    await expect(getButton(page, "Start work")).toBeVisible();
  });

  await test.step("add a missed shift, and see both requests approved", async () => {
    await openRecordsTab(page);
    await getDayCell(page, "March 10").click();
    await getButton(page, "Add a missed shift").click();
    await pickDateTime(getButton(page, /^Start time/), "09:00");
    await pickDateTime(getButton(page, /^End time/), "12:00");
    await sendCorrection(page, "Forgot to tap");
    await approvePendingCorrections(cafeAdmin);
    await expect(page.getByText("900 minutes")).toBeVisible();
  });

  await test.step("answer a message offline", async () => {
    await postMessages(server, cafeAdmin, ["Can anyone cover Saturday?"]);
    await openThread(page);
    await getBubble(page, "Can anyone cover Saturday\\?").waitFor();
    await setOffline(page, true);
    await sendText(page, "I can.");
    await setOffline(page, false);
    await expect(page.getByText(/· Sent$/)).toBeVisible();
    await expect(getButton(page, "New messages")).toBeHidden();
  });

  await test.step("open the permit from its renewal reminder", async () => {
    await restartAt("2027-03-27T09:30:00-04:00");
    await server.runDailyJob();
    await getButton(page, /^Notifications/).click();
    await getButton(page, /Work permit/).click();
    await expect(page.getByText("This expires in 14 days, on Apr 10, 2027.")).toBeVisible();
  });

  await test.step("read the closed month and share its statement", async () => {
    await restartAt("2027-04-01T10:00:00-04:00");
    await closeMonth({ client: cafeAdmin.client, body: { month: "2027-03" } });
    await getButton(page, /^Notifications/).click();
    await getButton(page, /^Unread.*March/).click();
    await expect(page.getByText(/^March is closed/)).toBeVisible();
    const statement = await shareFile(page, "Share statement");
    expect(statement.content.toString()).toContain("$270.00");
  });

  await test.step("leave the bookshop and keep its records", async () => {
    await page.reload();
    await switchWorkplace(page, "Harbor Books");
    await openSettingsRow(page, "Leave workplace");
    await getButton(page, "Leave").click();
    await expect(page.getByText(/You no longer work at Harbor Books/)).toBeVisible();
    await getButton(page, "Previous month").click();
    await expect(page.getByText("CA$80.00", { exact: true })).toBeVisible();
    await page.getByText("Go to another workplace").click();
    await page.getByRole("radio", { name: "Juniper Café" }).click();
    await expect(getButton(page, "Start work")).toBeVisible();
  });
});
