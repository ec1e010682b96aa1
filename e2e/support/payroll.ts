import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import { getButton } from "./forms";

export async function openPayrollTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Payroll" }).click();
}

/** Goes back one month in Payroll or Records, and waits for `monthName` to show. */
export async function selectPreviousMonth(page: Page, monthName: string): Promise<void> {
  await getButton(page, "Previous month").click();
  await expect(page.getByRole("heading", { name: new RegExp(`^${monthName} `) })).toBeVisible();
}

/** Presses a button that shares a file, which the preview downloads. */
export async function shareFile(
  page: Page,
  buttonName: string | RegExp,
): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
