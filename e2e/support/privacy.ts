import type { Page } from "@playwright/test";

import type { Accounts } from "./Accounts";
import { getButton, getField } from "./forms";

/** Goes from the deletion screen through its confirmation sheet. */
export async function confirmDeletion(page: Page): Promise<void> {
  await getButton(page, "Delete my account").click();
  await getButton(page, "Request deletion").click();
  await getButton(page, "Cancel deletion").waitFor();
}

export async function submitWebEmail(page: Page, email: string): Promise<void> {
  await getField(page, "Email").fill(email);
  await getButton(page, "Send me a code").click();
  await getField(page, "Code").waitFor();
}

export async function submitWebCode(page: Page, accounts: Accounts, email: string): Promise<void> {
  await getField(page, "Code").fill(await accounts.readCode(email));
  await getButton(page, "Delete my account").click();
}
