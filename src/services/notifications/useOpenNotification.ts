import type { NotificationTarget } from "../../api/generated/types.gen";
import { openScreen } from "../../routes/navigation";
import { getDestination } from "./destinations";
import { useMarkRead } from "./inbox";

/** Returns a function that marks a notification read and opens its screen in its workplace. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const markRead = useMarkRead();
  return (target) => {
    if (target.notificationId) markRead(target.notificationId);
    openScreen(getDestination(target), target.workplaceId ?? undefined);
  };
}
