import { signOutEverywhere } from "../src/api/generated/sdk.gen";
import { expect, setOffline, test } from "./support";
import { getButton, getField, openSettingsRow, requestCode, submitPassword } from "./support/forms";

const PASSWORD = "correct horse";
const getHomeTab = (page) => page.getByRole("tab", { name: "Home" });

test("a password signs in after a wrong attempt, whatever the email's case", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin({ password: PASSWORD });
  const page = await openApp();
  await submitPassword(page, admin.email, "wrong password");
  await expect(page.getByText("That email and password don’t match")).toBeVisible();

  await submitPassword(page, admin.email.toUpperCase(), PASSWORD);

  await expect(getHomeTab(page)).toBeVisible();
});

test("a request that takes over 8 seconds offers Retry", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin({ password: PASSWORD });
  const page = await openApp();
  await page.route("**/auth/signin", () => undefined, { times: 1 });
  await submitPassword(page, admin.email, PASSWORD);
  await expect(page.getByText("taking too long")).toBeVisible();

  await getButton(page, "Retry").click();

  await expect(getHomeTab(page)).toBeVisible();
});

test("a forgotten password is reset from Sign-in", async ({ accounts, openApp, clock }) => {
  const admin = await accounts.createAdmin({ password: PASSWORD });
  await clock.advance({ minutes: 1 });
  const page = await openApp();
  await requestCode(page, "Forgot password?", admin.email);
  await getField(page, "6-digit code").fill(await accounts.readCode(admin.email));
  await getField(page, "New password").fill("battery staple");
  await getButton(page, "Save password").click();
  await expect(page.getByText("Password saved")).toBeVisible();

  const secondPage = await openApp();
  await submitPassword(secondPage, admin.email, "battery staple");

  await expect(getHomeTab(secondPage)).toBeVisible();
});

test("a first password is set from Settings without signing the user out", async ({
  accounts,
  openApp,
  clock,
}) => {
  const admin = await accounts.createAdmin();
  await clock.advance({ hours: 1 });
  const page = await openApp(admin);
  await openSettingsRow(page, /^Password/);
  await getButton(page, "Email me a code").click();
  await getField(page, "6-digit code").waitFor();
  await getField(page, "6-digit code").fill(await accounts.readCode(admin.email));

  await getField(page, "New password").fill(PASSWORD);
  await getButton(page, "Save password").click();

  await expect(page.getByText("Password saved")).toBeVisible();
  await openSettingsRow(page, "Password");
  await expect(getField(page, "New password")).toBeVisible();
});

test("signing out everywhere returns another open app to Sign-in", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const page = await openApp(admin);
  await expect(getHomeTab(page)).toBeVisible();

  await signOutEverywhere({ client: admin.client });

  await expect(page.getByText("You’ve been signed out")).toBeVisible();
});

test("an offline sign-out revokes the session once the network returns", async ({
  accounts,
  openApp,
}) => {
  const page = await openApp(await accounts.createAdmin());
  await openSettingsRow(page, "Sign out");
  await setOffline(page, true);
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getButton(page, "Sign in")).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse("**/auth/signout"),
    setOffline(page, false),
  ]);

  expect(response.status()).toBe(204);
});
