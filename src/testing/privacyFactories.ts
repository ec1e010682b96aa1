import type { DeletionResponse, DeletionWorkplace, MeResponse } from "../api/generated/types.gen";
import { createMe, createUser, createWorkplace } from "./factories";

export const REQUESTED_AT = "2027-01-20T14:00:00Z";

export function createDeletion(
  overrides: Partial<DeletionResponse> = {},
  workplaceOverrides: Partial<DeletionWorkplace> = {},
): DeletionResponse {
  const { id: workplaceId, name } = createWorkplace();
  const workplace = {
    workplaceId,
    name,
    purgeDate: "2032-02-02",
    openShiftDate: null,
    needsHandover: false,
    ...workplaceOverrides,
  };
  return { requestedAt: null, erasureDate: "2027-02-03", workplaces: [workplace], ...overrides };
}

export function createLockedMe(): MeResponse {
  return createMe({ user: createUser({ deletionRequestedAt: REQUESTED_AT }) });
}
