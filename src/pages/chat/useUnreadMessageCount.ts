import { useUnreadCounts } from "../../services/chat/hooks";
import { useMembership } from "../../services/session/AccountProvider";

/** Unread messages in the selected workplace. */
export function useUnreadMessageCount(): number {
  return useUnreadCounts().byWorkplaceId[useMembership().workplaceId] ?? 0;
}
