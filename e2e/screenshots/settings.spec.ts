import { capture, test } from "../support";
import { getButton, openSettingsRow } from "../support/forms";

test("settings", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await page.getByRole("tab", { name: "Settings" }).click();
  await capture(page, "settings/menu");

  for (const name of ["Profile", "Password", "Workplaces", "Appearance"]) {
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
