import type {
  MembershipResponse,
  MeResponse,
  UserResponse,
  WorkplaceResponse,
} from "../api/generated/types.gen";

export function createUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: "user-1",
    email: "mina@example.com",
    displayName: "Mina Kim",
    language: "en",
    hasPassword: true,
    createdAt: "2026-11-02T09:00:00Z",
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function createWorkplace(overrides: Partial<WorkplaceResponse> = {}): WorkplaceResponse {
  return {
    id: "workplace-1",
    name: "Juniper Café",
    timeZone: "America/New_York",
    utcOffsetMinutes: -300,
    currency: "USD",
    currencyDigits: 2,
    retentionDays: 1825,
    nightStart: "22:00:00",
    nightEnd: "06:00:00",
    overtimeThresholdMinutes: 2400,
    weekStartDay: 0,
    inviteCode: null,
    inviteExpiresAt: null,
    ...overrides,
  };
}

export function createMembership(overrides: Partial<MembershipResponse> = {}): MembershipResponse {
  const workplace = overrides.workplace ?? createWorkplace();
  return {
    id: "membership-1",
    userId: "user-1",
    workplaceId: workplace.id,
    displayName: "Mina Kim",
    role: "worker",
    active: true,
    isCreator: false,
    hourlyRate: 1850,
    joinedAt: "2026-11-02T09:00:00-05:00",
    deactivatedAt: null,
    workplace,
    ...overrides,
  };
}

/** A worker at one workplace. */
export function createMe(overrides: Partial<MeResponse> = {}): MeResponse {
  return { user: createUser(), memberships: [createMembership()], ...overrides };
}

/** The administrator of one workplace. */
export function createAdminMe(): MeResponse {
  const workplace = createWorkplace({
    inviteCode: "K7M2QX",
    inviteExpiresAt: "2099-01-01T09:00:00-05:00",
  });
  return createMe({
    memberships: [createMembership({ role: "admin", isCreator: true, workplace })],
  });
}
