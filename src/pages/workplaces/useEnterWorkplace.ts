import { useQueryClient } from "@tanstack/react-query";

import { getMeOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MembershipResponse } from "../../api/generated/types.gen";
import { openScreen } from "../../routes/navigation";
import { useSessionState } from "../../services/session/SessionProvider";

/** Returns a function that opens the tabs of a membership, without waiting for `GET /me`. */
export function useEnterWorkplace(): (membership: MembershipResponse) => void {
  const queryClient = useQueryClient();
  const { selectWorkplace } = useSessionState();

  return (membership) => {
    const { queryKey } = getMeOptions();
    queryClient.setQueryData(queryKey, (me) =>
      !me || me.memberships.some(({ id }) => id === membership.id)
        ? me
        : { ...me, memberships: [...me.memberships, membership] },
    );
    void queryClient.invalidateQueries({ queryKey });
    selectWorkplace(membership.workplaceId);
    openScreen({ name: "Tabs" });
  };
}
