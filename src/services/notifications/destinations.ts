import type { NotificationTarget, NotificationType } from "../../api/generated/types.gen";
import type { Destination } from "../../routes/navigation";

/** A notification that the app schedules itself. */
type LocalNotificationType = "still_working";

/** Returns a falsy value when `target` lacks an id that the screen needs. */
type DestinationBuilder = (target: NotificationTarget) => Destination | "" | null | undefined;

const openHome: DestinationBuilder = () => ({ name: "Tabs", params: { screen: "Home" } });

const openThread: DestinationBuilder = ({ threadId, parentId }) =>
  threadId &&
  (parentId
    ? { name: "Comments", params: { threadId, messageId: parentId } }
    : { name: "Thread", params: { threadId } });

const openDay: DestinationBuilder = ({ shiftDate, membershipId }) =>
  shiftDate && membershipId && { name: "DayDetail", params: { date: shiftDate, membershipId } };

const openContract: DestinationBuilder = ({ contractId }) =>
  contractId && { name: "Contract", params: { contractId } };

const openDocument: DestinationBuilder = ({ documentTypeId }) =>
  documentTypeId && { name: "Document", params: { typeId: documentTypeId } };

const openMonth: DestinationBuilder = ({ month, membershipId }) =>
  month && membershipId && { name: "MemberRecords", params: { month, membershipId } };

/** The screen that each type of notification opens. */
const BUILDER_BY_TYPE: Record<NotificationType | LocalNotificationType, DestinationBuilder> = {
  chat_message: openThread,
  correction_requested: openDay,
  correction_filed: openDay,
  correction_approved: openDay,
  correction_rejected: openDay,
  tap_conflict: openDay,
  member_tap_conflict: openDay,
  contract_sent: openContract,
  contract_proposal: openContract,
  contract_signed: openContract,
  contract_withdrawn: openContract,
  document_expiring: openDocument,
  document_expires_today: openDocument,
  document_expired: openDocument,
  document_resubmission_requested: openDocument,
  month_closed: openMonth,
  month_reopened: openMonth,
  inquiry_answered: () => ({ name: "Support" }),
  member_export_ready: () => ({ name: "MemberExports" }),
  still_working: openHome,
};

/** The inbox is the destination of a type that this version of the app does not know. */
export function getDestination(target: NotificationTarget): Destination {
  return BUILDER_BY_TYPE[target.type]?.(target) || { name: "Notifications" };
}
