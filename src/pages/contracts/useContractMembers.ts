import { useQuery } from "@tanstack/react-query";

import { listMembershipsOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MemberResponse } from "../../api/generated/types.gen";
import { useIsActiveAdmin } from "../../routes/conditions";
import { useMembership } from "../../services/session/AccountProvider";

interface ContractMembers {
  /** Empty for a worker, and until the members have loaded. */
  members: MemberResponse[];
  /** Whether the user decides the member's contracts. Only a sole admin decides their own. */
  canManage: (membershipId: string) => boolean;
}

export function useContractMembers(): ContractMembers {
  const viewer = useMembership();
  const isAdmin = useIsActiveAdmin();
  const { data } = useQuery({
    ...listMembershipsOptions({ query: { workplaceId: viewer.workplaceId } }),
    enabled: isAdmin,
  });
  const members = isAdmin && data ? data.items : [];
  const isSoleAdmin = members.filter(({ active, role }) => active && role === "admin").length === 1;
  return { members, canManage: (id) => isAdmin && (id !== viewer.id || isSoleAdmin) };
}
