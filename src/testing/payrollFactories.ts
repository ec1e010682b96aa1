import type {
  PayrollMemberResponse,
  PayrollResponse,
  StatementResponse,
  StatementShiftResponse,
  UnsettledItemResponse,
  UnsettledType,
} from "../api/generated/types.gen";
import { listMonthDates } from "../utils";
import { createTime } from "./attendanceFactories";

export function createPayrollMember(
  overrides: Partial<PayrollMemberResponse> = {},
): PayrollMemberResponse {
  return {
    membershipId: "membership-2",
    displayName: "Jun Lee",
    isActive: true,
    totalMinutes: 480,
    nightMinutes: 0,
    overtimeMinutes: 0,
    estimatedPay: 15200,
    hourlyRates: [1900],
    includesFlaggedShifts: false,
    ...overrides,
  };
}

/** An open, ended month in which one member worked 8 hours on the 10th. */
export function createPayroll(overrides: Partial<PayrollResponse> = {}): PayrollResponse {
  const month = overrides.month ?? "2026-12";
  return {
    month,
    hasEnded: true,
    closedAt: null,
    totalMinutes: 480,
    nightMinutes: 0,
    overtimeMinutes: 0,
    estimatedPay: 15200,
    isOvertimeOutdated: false,
    dailyTotals: listMonthDates(month).map((date) => ({
      date,
      minutes: date.endsWith("-10") ? 480 : 0,
    })),
    members: [createPayrollMember()],
    unsettledItems: [],
    ...overrides,
  };
}

export function createUnsettledItem(
  type: UnsettledType,
  overrides: Partial<UnsettledItemResponse> = {},
): UnsettledItemResponse {
  return {
    type,
    blocksClosing: ["pending_correction", "open_shift", "missing_rate"].includes(type),
    membershipId: "membership-2",
    displayName: "Jun Lee",
    date: "2026-12-10",
    ...overrides,
  };
}

export function createStatementShift(
  overrides: Partial<StatementShiftResponse> = {},
): StatementShiftResponse {
  return {
    date: "2027-01-13",
    start: createTime("09:00", 13),
    end: createTime("17:00", 13),
    minutes: 480,
    nightMinutes: 0,
    overtimeMinutes: 0,
    hourlyRate: 1900,
    isCorrected: false,
    isRecordedOffline: false,
    isFlagged: false,
    ...overrides,
  };
}

export function createStatement(overrides: Partial<StatementResponse> = {}): StatementResponse {
  return {
    month: "2027-01",
    issuedAt: createTime("12:37"),
    closedAt: null,
    settings: {
      nightStart: "22:00:00",
      nightEnd: "06:00:00",
      overtimeThresholdMinutes: 2400,
      weekStartDay: 0,
    },
    member: createPayrollMember(),
    shifts: [createStatementShift()],
    ...overrides,
  };
}
