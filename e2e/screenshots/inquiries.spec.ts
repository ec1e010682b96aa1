import { capture, expect, test } from "../support";
import { getButton, openSettingsRow } from "../support/forms";
import { captureBusyState, defineLoadStateTests } from "../support/states";

test("support", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openSettingsRow(page, /^Contact support/);
  await getButton(page, "Write to support").click();
  await getButton(page, "Send").click();
  await expect(page.getByText("Write a few words so we can help.")).toBeVisible();
  await capture(page, "support/form-invalid");

  await page.getByLabel("Your message").fill("The camera stays black when I add a document page.");
  await capture(page, "support/form");

  await captureBusyState(getButton(page, "Send"), "support/form-busy", /\/inquiries$/);
  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();
  await capture(page, "support/list");
});

test("support without inquiries", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openSettingsRow(page, /^Contact support/);
  await expect(page.getByText("How can we help?")).toBeVisible();
  await capture(page, "support/empty");
});

defineLoadStateTests([
  {
    name: "support/list",
    userName: "mina",
    urlPattern: /\/inquiries$/,
    open: (page) => openSettingsRow(page, /^Contact support/),
  },
]);
