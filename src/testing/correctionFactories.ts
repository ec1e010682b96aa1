import type { CorrectionPreviewResponse, CorrectionResponse } from "../api/generated/types.gen";
import { createShift, createTime } from "./attendanceFactories";
import { mockApi } from "./mockServer";

/** A pending request, sent yesterday, to start the shift of `createShift` at 09:00. */
export function createCorrection(overrides: Partial<CorrectionResponse> = {}): CorrectionResponse {
  const shift = createShift();
  return {
    id: "correction-1",
    membershipId: shift.membershipId,
    displayName: "Mina Kim",
    shiftId: shift.id,
    type: "edit",
    status: "pending",
    date: shift.date,
    originalStart: shift.start,
    originalEnd: shift.end,
    wasShiftOpen: false,
    proposedStart: createTime("09:00", 13),
    proposedEnd: shift.end,
    differenceMinutes: 10,
    reason: "I opened the shop first.",
    requestedBy: shift.membershipId,
    requesterName: "Mina Kim",
    reviewerId: null,
    reviewerName: null,
    reviewNote: null,
    isSelfDecided: false,
    createdAt: createTime("17:20", 19),
    decidedAt: null,
    canDecide: false,
    canWithdraw: false,
    ...overrides,
  };
}

export function createPreview(
  overrides: Partial<CorrectionPreviewResponse> = {},
): CorrectionPreviewResponse {
  return {
    proposedStart: createTime("09:00", 13),
    proposedEnd: createTime("12:30", 13),
    proposedMinutes: 210,
    differenceMinutes: 10,
    closedMonth: null,
    ...overrides,
  };
}

/** Answers the month list and the pending and decided lists from `corrections`. */
export function mockCorrections(corrections: CorrectionResponse[]): void {
  const pending = corrections.filter(({ status }) => status === "pending");
  mockApi("GET /corrections/by-month", { items: corrections, nextCursor: null });
  mockApi("GET /corrections", ({ query }) => ({
    items:
      query.status === "pending" ? pending : corrections.filter((item) => !pending.includes(item)),
    nextCursor: null,
    pendingCount: pending.length,
    decidableCount: pending.filter(({ canDecide }) => canDecide).length,
  }));
}
