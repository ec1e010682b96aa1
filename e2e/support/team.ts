import type { Page } from "@playwright/test";

import { getButton } from "./forms";

export async function openWorkersTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Workers" }).click();
}

/** Opens a member's page from the Workers tab. */
export async function openMember(page: Page, name: string): Promise<void> {
  await openWorkersTab(page);
  await getButton(page, new RegExp(`^${name}.* (Worker|Manager|Until)`)).click();
}
