import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createContract, sendContract } from "../../src/api/generated/sdk.gen";
import type { ContractResponse, ContractUpdate } from "../../src/api/generated/types.gen";
import type { TestMember } from "./Accounts";
import { drawSignature } from "./actions";
import { getButton } from "./forms";

const DEFAULT_TERMS: ContractUpdate = {
  fields: { startDate: "2027-05-01", hourlyRate: 1950, weeklyHours: 24, duties: "Barista" },
  specialTerms: ["No shifts on Thursday evenings.", "One staff meal for every shift."],
};

export async function createSentContract(
  { client }: TestMember,
  worker: TestMember,
  terms: Partial<ContractUpdate> = {},
): Promise<ContractResponse> {
  const membershipId = worker.membership.id;
  const body = { ...DEFAULT_TERMS, ...terms, membershipId, idempotencyKey: randomUUID() };
  const { data: draft } = await createContract({ client, body });
  return (await sendContract({ client, path: { contractId: draft.id } })).data;
}

/** Presses the tile on a worker's Home, once it knows the contract to sign. */
export async function openContractToSign(page: Page): Promise<void> {
  await getButton(page, "Contract, To sign").click();
}

/** Presses the tile on Admin home. */
export async function openWorkplaceContracts(page: Page): Promise<void> {
  await getButton(page, /^Contracts, /).click();
}

/** Draws a signature and gives consent, without pressing Sign. */
export async function completeSignatureForm(page: Page): Promise<void> {
  await drawSignature(page.getByLabel("Signature pad"));
  await page.getByRole("checkbox").click();
}
