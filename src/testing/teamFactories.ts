import type {
  AuditEntryResponse,
  MemberResponse,
  RosterMemberResponse,
  RosterResponse,
  ShiftResponse,
} from "../api/generated/types.gen";
import { mockApi } from "./mockServer";

export function createMember(overrides: Partial<MemberResponse> = {}): MemberResponse {
  return {
    id: "membership-2",
    workplaceId: "workplace-1",
    displayName: "Jun Lee",
    role: "worker",
    active: true,
    isCreator: false,
    hourlyRate: 1900,
    joinedAt: "2026-11-02T09:00:00-05:00",
    deactivatedAt: null,
    ...overrides,
  };
}

/** The member that `createAdminMe` signs in as. */
export const OWN_MEMBER = createMember({
  id: "membership-1",
  displayName: "Mina Kim",
  role: "admin",
  isCreator: true,
});

const ROSTER_TIME = "2027-01-20T12:37:00-05:00";

export function createRosterShift(overrides: Partial<ShiftResponse> = {}): ShiftResponse {
  return {
    id: "shift-1",
    membershipId: "membership-2",
    date: "2027-01-20",
    start: "2027-01-20T09:02:00-05:00",
    end: null,
    minutes: null,
    needsCorrection: false,
    isRecordedOffline: false,
    isVoided: false,
    correctedBy: null,
    ...overrides,
  };
}

export function createRosterMember(
  overrides: Partial<RosterMemberResponse> = {},
): RosterMemberResponse {
  return {
    membershipId: "membership-2",
    displayName: "Jun Lee",
    openShift: null,
    lastEndedAt: null,
    todayMinutes: 0,
    ...overrides,
  };
}

export function createAuditEntry(overrides: Partial<AuditEntryResponse> = {}): AuditEntryResponse {
  return {
    id: 1,
    action: "member_joined",
    actorName: "Dana Ortiz",
    subjectId: "membership-2",
    subjectName: "Jun Lee",
    isSelfDecided: false,
    before: {},
    after: {},
    createdAt: ROSTER_TIME,
    ...overrides,
  };
}

export function mockRoster(overrides: Partial<RosterResponse> = {}): void {
  const roster: RosterResponse = {
    serverTime: ROSTER_TIME,
    today: "2027-01-20",
    members: [],
    flaggedShifts: [],
    conflicts: [],
    ...overrides,
  };
  mockApi("GET /attendance/roster", roster);
}

/** Answers the member list and each member's details. */
export function mockMembers(members: MemberResponse[]): void {
  mockApi("GET /memberships", { items: members, nextCursor: null });
  mockApi("GET /memberships/:id", ({ params }) => ({
    ...members.find(({ id }) => id === params.id),
    email: "member@example.com",
  }));
}
