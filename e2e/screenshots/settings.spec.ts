import { capture, setOffline, test } from "../support";
import { getButton, getField, openSettingsRow } from "../support/forms";
import { captureBusyState, LONG_NAME } from "../support/states";

test("settings", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await page.getByRole("tab", { name: "Settings" }).click();
  await capture(page, "settings/menu");

  for (const name of ["Profile", "Password", "Workplaces", "Appearance", "Language"]) {
    await getButton(page, new RegExp(`^${name}`)).click();
    await capture(page, `settings/${name.toLowerCase()}`);
    await getButton(page, "Back").click();
  }

  await getButton(page, "Sign out").click();
  await capture(page, "settings/sign-out");
});

test("settings without a password", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await openSettingsRow(page, /^Password/);
  await capture(page, "settings/password-not-set");
});

test("confirming a forgotten password", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openSettingsRow(page, /^Password/);
  await getButton(page, /^Forgot it/).click();
  await getField(page, "6-digit code").waitFor();
  await capture(page, "settings/confirm-identity");
});

test("settings without a workplace", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createUser({ displayName: "Noor Haddad" }));
  await getButton(page, "Settings").click();
  await getButton(page, "Profile").waitFor();
  await capture(page, "settings/menu-without-workplace");
});

test("settings with a long name, busy and offline", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await openSettingsRow(page, "Profile");
  await getField(page, "Full name").fill(LONG_NAME);
  await captureBusyState(getButton(page, "Save"), "settings/profile-busy", /\/me$/);
  await getButton(page, "Profile").waitFor();
  await capture(page, "settings/menu-long-text");

  await setOffline(page, true);
  await page.getByRole("tab", { name: "Home" }).click();
  await getButton(page, "Start work").click();
  await openSettingsRow(page, "Sign out");
  await capture(page, "settings/sign-out-unsent");
});
