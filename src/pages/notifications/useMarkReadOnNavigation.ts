import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { navigationRef } from "../../routes/navigation";
import { getDestination } from "../../services/notifications/destinations";
import { useInboxQuery, useMarkRead } from "../../services/notifications/inbox";
import { useMembership } from "../../services/session/AccountProvider";

/** Marks a notification read when the user reaches its screen without pressing it. */
export function useMarkReadOnNavigation(): void {
  const { id: membershipId, workplaceId } = useMembership();
  const notifications = useInboxQuery().data?.items ?? [];
  const markRead = useMarkRead();

  /** A screen's `membershipId` param defaults to the user's own. */
  function hashScreen({ name, params }: { name: string; params?: object }): string {
    return hashKey([name, { membershipId, ...params }]);
  }

  const onNavigation = useEffectEvent(() => {
    const route = navigationRef.getCurrentRoute();
    for (const { id, isRead, target } of notifications) {
      if (!route || isRead || (target.workplaceId ?? workplaceId) !== workplaceId) continue;
      if (hashScreen(getDestination(target)) === hashScreen(route)) markRead(id);
    }
  });

  useEffect(() => navigationRef.addListener("state", () => onNavigation()), []);
}
