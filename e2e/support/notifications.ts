import { randomUUID } from "node:crypto";

import { createContract, sendContract } from "../../src/api/generated/sdk.gen";
import type { TestMember } from "./Accounts";

/** Causes a "Contract to sign" notification for `worker`, and returns the contract's id. */
export async function sendContractTo(worker: TestMember, admin: TestMember): Promise<string> {
  const { data: draft } = await createContract({
    client: admin.client,
    body: {
      idempotencyKey: randomUUID(),
      membershipId: worker.membership.id,
      fields: { startDate: "2027-04-01", hourlyRate: 1850, weeklyHours: 30, duties: "Barista" },
    },
  });
  await sendContract({ client: admin.client, path: { contractId: draft.id } });
  return draft.id;
}
