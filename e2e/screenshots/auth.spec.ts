import { signOutEverywhere } from "../../src/api/generated/sdk.gen";
import { capture, setOffline, test } from "../support";
import { getButton, getField, requestCode, submitPassword } from "../support/forms";
import { captureBusyState } from "../support/states";

test("sign-in", async ({ openApp }) => {
  const page = await openApp();
  await getField(page, "Email").fill("mina@example.com");
  await getField(page, "Password").fill("not my password");
  await capture(page, "auth/sign-in");

  await captureBusyState(getButton(page, "Sign in"), "auth/sign-in-busy", /\/signin$/);
  await page.getByText("don’t match").waitFor();
  await capture(page, "auth/sign-in-wrong-password");

  await submitPassword(page, "mina", "");
  await page.getByText("Enter your password").waitFor();
  await capture(page, "auth/sign-in-invalid");

  await setOffline(page, true);
  await submitPassword(page, "mina@example.com", "not my password");
  await getButton(page, "Retry").waitFor();
  await capture(page, "auth/sign-in-offline");
});

test("account creation", async ({ accounts, openApp }) => {
  const email = accounts.createEmail();
  const page = await openApp();
  await requestCode(page, "Create an account", email);
  await getButton(page, "Back").click();
  await getButton(page, "Email me a code").click();
  await page.getByText("Too many attempts").waitFor();
  await capture(page, "auth/request-code-throttled");

  await getButton(page, "I already have a code").click();
  await getField(page, "6-digit code").fill("482");
  await capture(page, "auth/verify-code");

  const code = await accounts.readCode(email);
  await getField(page, "6-digit code").fill(code === "482915" ? "482916" : "482915");
  await page.getByText("That code is wrong").waitFor();
  await capture(page, "auth/verify-code-wrong");

  await page.route("**/me", (route) => route.abort());
  await getField(page, "6-digit code").fill(code);
  await page.getByText("Couldn’t load your account").waitFor();
  await capture(page, "auth/account-error");

  await page.unroute("**/me");
  await getButton(page, "Retry").click();
  await getField(page, "Full name").fill("Noor Haddad");
  await capture(page, "auth/name");
});

test("expired session", async ({ accounts, openApp }) => {
  const user = await accounts.createUser();
  await signOutEverywhere({ client: user.client });
  const page = await openApp(user);
  await page.getByText("You’ve been signed out").waitFor();
  await capture(page, "auth/sign-in-expired");
});
