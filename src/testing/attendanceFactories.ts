import type {
  AttendanceEventResponse,
  AttendanceStatusResponse,
  MonthRecordsResponse,
  ShiftDetailResponse,
  TapConflictResponse,
  TapRequest,
  TapResponse,
} from "../api/generated/types.gen";
import { parseClockTime, type Tap } from "../services/taps/tapQueue";
import { mockApi, type RecordedRequest } from "./mockServer";

/** Returns the timestamp of `time` ("09:10" or "09:10:04") on a day of January 2027. */
export function createTime(time: string, day = 20): string {
  return `2027-01-${day}T${time.padEnd(8, ":00")}-05:00`;
}

/** Off, on Wednesday 20 January 2027 at 12:37. */
export function createStatus(
  overrides: Partial<AttendanceStatusResponse> = {},
): AttendanceStatusResponse {
  return {
    serverTime: createTime("12:37"),
    today: "2027-01-20",
    utcOffsetMinutes: -300,
    nextDayStartsAt: createTime("00:00", 21),
    weekStart: "2027-01-18",
    openShift: null,
    lastEndedAt: null,
    lastTap: null,
    completedTodayMinutes: 0,
    completedWeekMinutes: 0,
    flaggedShifts: [],
    conflicts: [],
    ...overrides,
  };
}

export function createWorkingStatus(
  start: string,
  overrides: Partial<AttendanceStatusResponse> = {},
): AttendanceStatusResponse {
  return createStatus({
    openShift: createShift({ start, end: null, minutes: null }),
    lastTap: { idempotencyKey: "tap-0", type: "in", effectiveTime: start },
    ...overrides,
  });
}

/** 09:10 to 12:30 on 13 January. `date` follows `start`. */
export function createShift(overrides: Partial<ShiftDetailResponse> = {}): ShiftDetailResponse {
  const start = overrides.start ?? createTime("09:10", 13);
  return {
    id: `shift-${start}`,
    membershipId: "membership-1",
    date: start.slice(0, 10),
    start,
    end: createTime("12:30", 13),
    minutes: 200,
    needsCorrection: false,
    isRecordedOffline: false,
    isVoided: false,
    correctedBy: null,
    hourlyRate: 1850,
    events: [],
    ...overrides,
  };
}

export function createEvent(
  effectiveTime: string,
  overrides: Partial<AttendanceEventResponse> = {},
): AttendanceEventResponse {
  return {
    id: `event-${effectiveTime}`,
    membershipId: "membership-1",
    type: "in",
    source: "tap",
    serverTime: effectiveTime,
    deviceTime: effectiveTime,
    effectiveTime,
    isRecordedOffline: false,
    ...overrides,
  };
}

export function createConflict(overrides: Partial<TapConflictResponse> = {}): TapConflictResponse {
  return {
    id: "conflict-1",
    membershipId: "membership-1",
    date: "2027-01-13",
    type: "out",
    reason: "type_mismatch",
    serverTime: createTime("18:05", 13),
    deviceTime: createTime("17:00", 13),
    effectiveTime: createTime("17:00", 13),
    isResolved: false,
    ...overrides,
  };
}

export function createMonthRecords(
  overrides: Partial<MonthRecordsResponse> = {},
): MonthRecordsResponse {
  return {
    month: "2027-01",
    membershipId: "membership-1",
    displayName: "Mina Kim",
    isMemberActive: true,
    shifts: [],
    dailyTotals: [],
    totalMinutes: 0,
    estimatedPay: 0,
    hourlyRates: [1850],
    isClosed: false,
    includesFlaggedShifts: false,
    conflicts: [],
    ...overrides,
  };
}

export function createTap(type: Tap["type"], timestamp: string): Tap {
  return {
    idempotencyKey: `tap-${timestamp}`,
    workplaceId: "workplace-1",
    type,
    deviceTime: timestamp,
    time: parseClockTime(timestamp),
  };
}

export function createTapResponse(overrides: Partial<TapResponse> = {}): TapResponse {
  return {
    outcome: "recorded",
    effectiveTime: createTime("12:37"),
    shift: null,
    conflictReason: null,
    ...overrides,
  };
}

export function getTapBodies(requests: RecordedRequest[]): TapRequest[] {
  return requests.map(({ body }) => body as TapRequest);
}

/** Answers the status, January with `january`, and every other month with no shifts. */
export function mockAttendance(
  status: AttendanceStatusResponse = createStatus(),
  january: Partial<MonthRecordsResponse> = {},
): RecordedRequest[] {
  mockApi("GET /attendance/status", status);
  mockApi("GET /corrections/by-month", { items: [], nextCursor: null });
  return mockApi("GET /shifts", ({ query: { month } }) =>
    createMonthRecords(month === "2027-01" ? january : { month }),
  );
}
