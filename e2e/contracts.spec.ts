import { readFile } from "node:fs/promises";

import { getContract, listContracts } from "../src/api/generated/sdk.gen";
import { expect, pickDateTime, setOffline, test } from "./support";
import {
  completeSignatureForm,
  createSentContract,
  openContractToSign,
  openWorkplaceContracts,
} from "./support/contracts";
import { getButton, getField } from "./support/forms";

test("acceptance check 7: sign a contract", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const { id: contractId } = await createSentContract(admin, worker);
  const page = await openApp(worker);
  await openContractToSign(page);

  await completeSignatureForm(page);
  await getButton(page, "Sign").click();

  await expect(page.getByText(/^Signed by Mina Kim/)).toBeVisible();
  await expect(page.getByText("v1", { exact: true })).toBeVisible();
  const { data } = await getContract({ client: admin.client, path: { contractId } });
  expect(data.status).toBe("signed");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Share").click(),
  ]);
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF/);
});

test("an admin writes, previews and sends a contract", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const workerPage = await openApp(worker);
  const page = await openApp(admin);
  await openWorkplaceContracts(page);
  await getButton(page, "New contract").click();
  await page.getByRole("radio", { name: "Mina Kim" }).click();

  await pickDateTime(getButton(page, /^Start date/), "2027-05-01");
  await getField(page, "Hourly wage").fill("19.50");
  await getField(page, "Weekly hours").fill("24");
  await getField(page, "Duties").fill("Barista");
  await getButton(page, "Preview").click();
  await getButton(page, "Edit").click();
  await getButton(page, "Add a special term").click();
  await getField(page, "Special term 1").fill("No Sundays.");
  await getButton(page, "Send").click();
  await getButton(page, "Send contract").click();

  await expect(getButton(page, "Withdraw")).toBeVisible();
  await openContractToSign(workerPage);
  await expect(workerPage.getByText("$19.50", { exact: true })).toBeVisible();
  await expect(workerPage.getByText("No Sundays.")).toBeVisible();
  expect((await listContracts({ client: admin.client })).data.items).toHaveLength(1);
});

test("an admin answers a proposal with a new version", async ({ accounts, openApp, server }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const workerPage = await openApp(worker);
  await openContractToSign(workerPage);
  await getButton(workerPage, "Propose a change").click();
  await getField(workerPage, "The term you’d like added").fill("No Sundays.");
  await getButton(workerPage, "Send proposal").click();
  await expect.poll(() => server.listPushes(admin.id)).toHaveLength(1);

  const [push] = await server.listPushes(admin.id);
  const page = await openApp(admin, { initialNotification: push?.data });
  await getButton(page, "New version").click();
  await getButton(page, "Add to special terms").click();
  await getButton(page, "Send").click();
  await expect(page.getByText(/It supersedes v1/)).toBeVisible();
  await getButton(page, "Send contract").click();

  await getButton(workerPage, "Open v2").click();
  await expect(workerPage.getByRole("heading", { name: "Contract v2" })).toBeVisible();
  await expect(workerPage.getByText("No Sundays.")).toBeVisible();
});

test("a signature drawn offline is kept for Retry", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const page = await openApp(worker);
  await getButton(page, "Contract, To sign").waitFor();
  await setOffline(page, true);
  await openContractToSign(page);
  await completeSignatureForm(page);
  await getButton(page, "Sign").click();
  await getButton(page, "Retry").waitFor();

  await setOffline(page, false);
  await getButton(page, "Retry").click();

  await expect(page.getByText(/^Signed by Mina Kim/)).toBeVisible();
});

test("a phone west of the workplace shows the same start date", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const page = await openApp(worker, { contextOptions: { timezoneId: "America/Los_Angeles" } });

  await openContractToSign(page);

  await expect(page.getByText("May 1, 2027")).toBeVisible();
});
