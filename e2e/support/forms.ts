import type { Locator, Page } from "@playwright/test";

import type { Accounts } from "./Accounts";

/** A string `name` must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Covered screens of the stack stay in the document; a role query skips them. */
export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export async function submitPassword(page: Page, email: string, password: string): Promise<void> {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

/** Goes from Sign-in, through the button `entryName`, to the screen that asks for the code. */
export async function requestCode(page: Page, entryName: string, email: string): Promise<void> {
  await getButton(page, entryName).click();
  await getField(page, "Email").fill(email);
  await getButton(page, "Email me a code").click();
  await getField(page, "6-digit code").waitFor();
}

/** Goes from Sign-in to the workplace picker, as a new user named `name`. */
export async function createAccount(page: Page, accounts: Accounts, name: string): Promise<void> {
  const email = accounts.createEmail();
  await requestCode(page, "Create an account", email);
  await getField(page, "6-digit code").fill(await accounts.readCode(email));
  await getField(page, "Full name").fill(name);
  await getButton(page, "Continue").click();
}

/** Goes from the workplace picker to Join, and submits `inviteCode`. */
export async function submitInviteCode(page: Page, inviteCode: string): Promise<void> {
  await getButton(page, /Join a workplace/).click();
  await getField(page, "Invite code").fill(inviteCode);
  await getButton(page, "Join workplace").click();
}

export async function chooseOption(page: Page, fieldLabel: string, query: string): Promise<void> {
  await getButton(page, new RegExp(`^${fieldLabel}`)).click();
  await page.getByLabel("Search", { exact: true }).fill(query);
  await page.getByRole("radio", { name: query }).first().click();
}

export async function openSettingsRow(page: Page, name: RegExp | string): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, name).click();
}
