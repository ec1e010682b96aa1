import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import { createCorrection, getCorrection } from "../../src/api/generated/sdk.gen";
import type { CorrectionProposal, CorrectionResponse } from "../../src/api/generated/types.gen";
import type { TestMember } from "./Accounts";
import { getDayCell, openRecordsTab } from "./attendance";
import { getButton, getField } from "./forms";

export async function fileCorrection(
  { client, workplaceId }: TestMember,
  proposal: CorrectionProposal,
  reason = "I opened the shop first and tapped late.",
): Promise<CorrectionResponse> {
  const body = { ...proposal, reason, idempotencyKey: randomUUID() };
  return (await createCorrection({ client, query: { workplaceId }, body })).data;
}

export async function getCorrectionStatus(
  { client }: TestMember,
  correctionId: string,
): Promise<string> {
  return (await getCorrection({ client, path: { correctionId } })).data.status;
}

/** Returns a date or time field of the form, such as "Start time". */
export function getPickerField(page: Page, label: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${label}`) });
}

/** Opens Day detail for a day of the current month, such as "March 23". */
export async function openDay(page: Page, day: string): Promise<void> {
  await openRecordsTab(page);
  await getDayCell(page, day).click();
}

export async function openCorrectionsList(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Corrections/ }).click();
}

export async function sendRequest(page: Page, reason: string): Promise<void> {
  await getField(page, "Reason").fill(reason);
  await getButton(page, "Send request").click();
}

/** Submits the form as an admin who corrects another member's record. */
export async function saveAndApprove(page: Page, reason: string): Promise<void> {
  await getField(page, "Reason").fill(reason);
  await getButton(page, "Save and approve").click();
}
