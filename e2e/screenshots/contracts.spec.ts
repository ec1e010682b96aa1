import type { Page } from "@playwright/test";

import { listContracts, withdrawContract } from "../../src/api/generated/sdk.gen";
import { capture, expect, setOffline, tapNotification, test } from "../support";
import {
  completeSignatureForm,
  createSentContract,
  openContractToSign,
  openWorkplaceContracts,
} from "../support/contracts";
import { getButton, getField } from "../support/forms";
import { captureBusyState, defineLoadStateTests, LONG_NAME } from "../support/states";

async function scrollToHeading(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("the workplace's contracts", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openWorkplaceContracts(page);
  await expect(getButton(page, /Jun Lee.*Proposal/)).toBeVisible();
  await capture(page, "contracts/admin-list");

  await getButton(page, /Jun Lee.*Proposal/).click();
  await capture(page, "contracts/admin-proposal");
  await getButton(page, "Withdraw").click();
  await capture(page, "contracts/withdraw");
  await getButton(page, "Cancel").click();

  await getButton(page, "New version").click();
  await getButton(page, "Add to special terms").click();
  await capture(page, "contracts/editor");
  await scrollToHeading(page, /^Special terms/);
  await capture(page, "contracts/editor-special-terms");
  await getField(page, "Special term 2").fill("No shifts on שבת.");
  await getButton(page, "Send").click();
  await expect(getButton(page, "Send contract")).toBeVisible();
  await capture(page, "contracts/send");
  await captureBusyState(getButton(page, "Send contract"), "contracts/send-busy", /\/send$/);
  await expect(page.getByText(/The PDF can’t show/)).toBeVisible();
  await capture(page, "contracts/send-refused");
  await getButton(page, "Cancel").click();

  await getButton(page, "Preview").click();
  await expect(getButton(page, "Delete draft")).toBeVisible();
  await capture(page, "contracts/draft");
  await getButton(page, "Edit").click();
  await expect(getButton(page, "Preview")).toBeVisible();
  await capture(page, "contracts/editor-draft");
});

test("a workplace without contracts", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await accounts.createWorker(admin);
  const page = await openApp(admin);
  await openWorkplaceContracts(page);
  await expect(page.getByText("No contract yet")).toBeVisible();
  await capture(page, "contracts/admin-empty");

  await getButton(page, "New contract").click();
  await capture(page, "contracts/choose-member");
  await page.getByRole("radio", { name: "Mina Kim" }).click();
  await getButton(page, "Send").click();
  await expect(page.getByText("Describe the duties.")).toBeVisible();
  await capture(page, "contracts/editor-errors");
});

test("a withdrawn contract with long text", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const duties = "Prepare drinks, keep the counter stocked and train new colleagues. ".repeat(3);
  const { id: contractId } = await createSentContract(admin, worker, {
    workerName: LONG_NAME,
    fields: { startDate: "2027-05-01", hourlyRate: 1950, weeklyHours: 37.5, duties },
    specialTerms: [],
  });
  const page = await openApp(worker);
  await openContractToSign(page);
  await withdrawContract({ client: admin.client, path: { contractId } });
  await expect(page.getByText(/This version was withdrawn/)).toBeVisible();
  await capture(page, "contracts/withdrawn");
});

test("a worker's contracts", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await page.getByRole("tab", { name: /^Files/ }).click();
  await page.getByRole("tab", { name: /^Contracts/ }).click();
  await expect(getButton(page, /Contract v2/)).toBeVisible();
  await capture(page, "contracts/worker-list");
});

test("a member's contracts", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await page.getByRole("tab", { name: /^Workers/ }).click();
  await getButton(page, /Mina Kim/).click();
  await getButton(page, /^Contracts/).click();
  await expect(getButton(page, "New version")).toBeVisible();
  await capture(page, "contracts/member-list");
});

test("proposing and signing", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openContractToSign(page);
  await capture(page, "contracts/to-sign");
  await getButton(page, "Propose a change").click();
  await capture(page, "contracts/propose");
  await getButton(page, "Back").click();

  await getButton(page, "Sign").click();
  await scrollToHeading(page, "Your signature");
  await capture(page, "contracts/signature-missing");
  await completeSignatureForm(page);
  await scrollToHeading(page, "Special terms");
  await capture(page, "contracts/signature");
  await setOffline(page, true);
  await getButton(page, "Sign").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await scrollToHeading(page, "Your signature");
  await capture(page, "contracts/signature-offline");

  await setOffline(page, false);
  await captureBusyState(getButton(page, "Retry"), "contracts/signature-busy", /\/sign$/);
  await expect(getButton(page, "Open PDF")).toBeVisible();
  await scrollToHeading(page, "Signature");
  await capture(page, "contracts/signed");
  await getButton(page, /^v1/).click();
  await expect(getButton(page, "Open v2")).toBeVisible();
  await capture(page, "contracts/superseded");
});

defineLoadStateTests([
  {
    name: "contracts/view",
    userName: "jun",
    urlPattern: /\/contracts(\?|\/[^/]+$)/,
    // A list passes its contract to the view, so only a notification opens it without data.
    async open(page, { client, workplaceId }) {
      const { data } = await listContracts({ client, query: { workplaceId } });
      await tapNotification(page, { type: "contract_sent", contractId: data.items[0]?.id });
    },
  },
]);
