import { requestDeletion } from "../../src/api/generated/sdk.gen";
import { capture, test } from "../support";
import { sendTap } from "../support/attendance";
import { getButton, openSettingsRow } from "../support/forms";
import { submitWebCode, submitWebEmail } from "../support/privacy";
import { captureBusyState, defineLoadStateTests } from "../support/states";

test("data download", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Sign out").scrollIntoViewIfNeeded();
  await capture(page, "privacy/settings-rows");
  await getButton(page, "Download my data").click();
  await capture(page, "privacy/download");

  await page.route("**/me/export", (route) => route.abort());
  await getButton(page, "Download").click();
  await page.getByText(/couldn’t download/).waitFor();
  await capture(page, "privacy/download-failed");
});

test("deletion request and locked state", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await openSettingsRow(page, "Request data deletion");
  await getButton(page, "Delete my account").waitFor();
  await capture(page, "privacy/deletion");
  await getButton(page, "Delete my account").click();
  await capture(page, "privacy/deletion-confirm");
  await captureBusyState(
    getButton(page, "Request deletion"),
    "privacy/deletion-busy",
    /\/me\/deletion$/,
  );
  await getButton(page, "Keep my account").waitFor({ state: "hidden" });
  await capture(page, "privacy/deletion-requested");

  await page.reload();
  await page.getByText(/^It will be erased/).waitFor();
  await capture(page, "privacy/locked-home");
  await page.getByRole("tab", { name: "Settings" }).click();
  await capture(page, "privacy/locked-settings");
  await page.getByRole("tab", { name: "Messages" }).click();
  await getButton(page, /Juniper Café/).click();
  await capture(page, "privacy/locked-composer");
});

test("blocked request", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await accounts.createWorker(admin);
  await sendTap(admin, "in", 90);
  const page = await openApp(admin);
  await openSettingsRow(page, "Request data deletion");
  await getButton(page, /End your shift/).waitFor();
  await capture(page, "privacy/deletion-blocked");
});

test("locked admin without deleted accounts", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await requestDeletion({ client: admin.client });
  const page = await openApp(admin);
  await page.getByText(/^It will be erased/).waitFor();
  await capture(page, "privacy/locked-admin-home");
  await openSettingsRow(page, "Deleted accounts");
  await page.getByText("No deleted accounts").waitFor();
  await capture(page, "privacy/exports-empty");
});

test("deleted accounts", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openSettingsRow(page, "Deleted accounts");
  await getButton(page, /^Download the records/).waitFor();
  await capture(page, "privacy/exports");
});

test("web page", async ({ accounts, browser, server }) => {
  const context = await browser.newContext();
  const page = await context.newPage();
  for (const [name, outcome] of [
    ["tom", "blocked"],
    ["leo", "requested"],
  ]) {
    await page.goto(`${server.url}/delete-account`);
    await capture(page, "privacy/web-email");
    await submitWebEmail(page, `${name}@example.com`);
    await capture(page, "privacy/web-code");
    await submitWebCode(page, accounts, `${name}@example.com`);
    await capture(page, `privacy/web-${outcome}`);
  }
  await context.close();
});

defineLoadStateTests([
  {
    name: "privacy/deletion",
    userName: "mina",
    urlPattern: /\/me\/deletion$/,
    open: (page) => openSettingsRow(page, "Request data deletion"),
  },
  {
    name: "privacy/exports",
    userName: "dana",
    urlPattern: /\/member-exports\?/,
    open: (page) => openSettingsRow(page, "Deleted accounts"),
  },
]);
