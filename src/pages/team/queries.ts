import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import {
  getMembershipOptions,
  getRosterOptions,
  listMembershipsOptions,
  listRatesOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import type {
  MemberDetailResponse,
  MemberResponse,
  RateResponse,
  RosterMemberResponse,
  RosterResponse,
} from "../../api/generated/types.gen";
import { useMembership } from "../../services/session/AccountProvider";

/** The OpenAPI tags of the responses that depend on a rate. */
export const RATE_TAGS = ["me", "memberships", "attendance", "payroll"];

/** Taps arrive by socket. Polling catches midnight and the 16-hour flag, which emit no event. */
const ROSTER_REFETCH_INTERVAL_MS = 5 * 60_000;

export function useRosterQuery(): UseQueryResult<RosterResponse, unknown> {
  const { workplaceId } = useMembership();
  return useQuery({
    ...getRosterOptions({ query: { workplaceId } }),
    refetchInterval: ROSTER_REFETCH_INTERVAL_MS,
  });
}

/** Undefined for a former member, and until the roster has loaded. */
export function useRosterMember(membershipId: string): RosterMemberResponse | undefined {
  return useRosterQuery().data?.members.find((member) => member.membershipId === membershipId);
}

/** Current and former members, by name. */
export function useMembersQuery(): UseQueryResult<MemberResponse[], unknown> {
  const { workplaceId } = useMembership();
  return useQuery({
    ...listMembershipsOptions({ query: { workplaceId } }),
    select: (page) => page.items,
  });
}

/** The current members other than the user; undefined until they have loaded. */
export function useColleagues(): MemberResponse[] | undefined {
  const { id } = useMembership();
  return useMembersQuery().data?.filter((member) => member.active && member.id !== id);
}

export function useHasOtherAdmin(): boolean {
  return useColleagues()?.some((member) => member.role === "admin") ?? false;
}

/** Starts from the member's row in the cached list, which lacks only the email. */
export function useMemberQuery(
  membershipId: string,
): UseQueryResult<MemberDetailResponse, unknown> {
  const { workplaceId } = useMembership();
  const queryClient = useQueryClient();
  return useQuery({
    ...getMembershipOptions({ path: { membershipId } }),
    initialData: () => {
      const list = queryClient.getQueryData(
        listMembershipsOptions({ query: { workplaceId } }).queryKey,
      );
      const member = list?.items.find(({ id }) => id === membershipId);
      return member && { ...member, email: null };
    },
    initialDataUpdatedAt: 0,
  });
}

/** The member's rates, newest first. */
export function useRatesQuery(membershipId: string): UseQueryResult<RateResponse[], unknown> {
  return useQuery({
    ...listRatesOptions({ path: { membershipId } }),
    select: (page) => page.items,
  });
}
