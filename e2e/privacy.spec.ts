import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";

import { requestDeletion } from "../src/api/generated/sdk.gen";
import { expect, tapNotification, test } from "./support";
import { getClockButton, sendTap } from "./support/attendance";
import { getButton, openSettingsRow } from "./support/forms";
import { confirmDeletion, submitWebCode, submitWebEmail } from "./support/privacy";

/** A ZIP stores its entries' names as plain text. */
async function downloadZipText(button: Locator): Promise<string> {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return readFile(await download.path(), "utf8");
}

test("a worker downloads their data", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await openSettingsRow(page, "Download my data");

  expect(await downloadZipText(getButton(page, "Download"))).toContain("Juniper Café/shifts.csv");
});

test("a request locks Home, and Cancel restores the clock", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await openSettingsRow(page, "Request data deletion");
  await confirmDeletion(page);

  await page.reload();
  await expect(page.getByText("It will be erased on April 7, 2027.")).toBeVisible();
  await expect(getClockButton(page, "Start work")).toBeHidden();

  await getButton(page, "Cancel deletion").click();
  await getClockButton(page, "Start work").click();
  await expect(getClockButton(page, "End work")).toBeVisible();
});

test("ending the open shift unblocks the request", async ({ accounts, openApp }) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  await sendTap(worker, "in", 90);
  const page = await openApp(worker);
  await openSettingsRow(page, "Request data deletion");
  await expect(getButton(page, "Delete my account")).toBeDisabled();

  await getButton(page, /End your shift/).click();
  await getClockButton(page, "End work").click();
  await openSettingsRow(page, "Request data deletion");

  await expect(getButton(page, "Delete my account")).toBeEnabled();
});

test("an admin downloads an erased worker's records from the notification", async ({
  accounts,
  clock,
  openApp,
  server,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin, { displayName: "Mina Kim" });
  await requestDeletion({ client: worker.client });
  await clock.advance({ minutes: 15 * 24 * 60 });
  await server.runDailyJob();
  await expect.poll(() => server.listPushes(admin.id)).toHaveLength(1);
  const [push] = await server.listPushes(admin.id);

  const page = await openApp(admin);
  await page.getByRole("tab", { name: "Settings" }).waitFor();
  await tapNotification(page, push.data);

  const button = getButton(page, "Download the records of Mina Kim");
  expect(await downloadZipText(button)).toContain("shifts.csv");
});

test("a request on the web page locks the open app", async ({
  accounts,
  browser,
  clock,
  openApp,
  server,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const app = await openApp(worker);
  await getClockButton(app, "Start work").waitFor();
  // Passes the resend cooldown of the code that created the account.
  await clock.advance({ minutes: 1 });
  const webPage = await browser.newPage({ javaScriptEnabled: false });

  await webPage.goto(`${server.url}/delete-account`);
  await submitWebEmail(webPage, worker.email);
  await submitWebCode(webPage, accounts, worker.email);

  await expect(webPage.getByRole("heading", { level: 1 })).toHaveText(/will be deleted/);
  await expect(app.getByText("Your account is locked")).toBeVisible();
  await webPage.close();
});
