import type { NotificationTarget, NotificationType } from "../../api/generated/types.gen";
import type { Destination } from "../../routes/navigation";

/** Returns a falsy value when `target` lacks an id that the screen needs. */
type DestinationBuilder = (target: NotificationTarget) => Destination | "" | null | undefined;

const openHome: DestinationBuilder = () => ({ name: "Tabs", params: { screen: "Home" } });
const openRecords: DestinationBuilder = () => ({ name: "Tabs", params: { screen: "Records" } });
const openFiles: DestinationBuilder = () => ({ name: "Tabs", params: { screen: "Files" } });
const openSettings: DestinationBuilder = () => ({ name: "Tabs", params: { screen: "Settings" } });

/** The screen that each type of notification opens. */
const BUILDER_BY_TYPE: Record<NotificationType, DestinationBuilder> = {
  chat_message: () => ({ name: "Tabs", params: { screen: "Messages" } }),
  correction_requested: openHome,
  correction_filed: openRecords,
  correction_approved: openRecords,
  correction_rejected: openRecords,
  tap_conflict: openHome,
  member_tap_conflict: openHome,
  contract_sent: openFiles,
  contract_proposal: openHome,
  contract_signed: openHome,
  contract_withdrawn: openFiles,
  document_expiring: openFiles,
  document_expires_today: openFiles,
  document_expired: openFiles,
  document_resubmission_requested: openFiles,
  month_closed: openRecords,
  month_reopened: openRecords,
  inquiry_answered: openSettings,
  member_export_ready: openHome,
};

/** The inbox is the destination of a type that this version of the app does not know. */
export function getDestination(target: NotificationTarget): Destination {
  return BUILDER_BY_TYPE[target.type]?.(target) || { name: "Notifications" };
}
