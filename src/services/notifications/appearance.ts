import {
  Clock,
  DocumentText,
  Edit2,
  type Icon,
  MessageQuestion,
  Messages2,
  Notification,
  WalletMoney,
} from "iconsax-react-nativejs";

import type { NotificationCategory, NotificationType } from "../../api/generated/types.gen";
import type { Tone } from "../../theme";

interface Appearance {
  icon: Icon;
  tone: Tone;
}

export const CATEGORY_APPEARANCES: Record<NotificationCategory, Appearance> = {
  messages: { icon: Messages2, tone: "accent" },
  corrections: { icon: Clock, tone: "info" },
  contracts: { icon: Edit2, tone: "info" },
  documents: { icon: DocumentText, tone: "warning" },
  payroll: { icon: WalletMoney, tone: "success" },
  account: { icon: MessageQuestion, tone: "accent" },
};

/** Outcomes differ in colour from the rest of their category. */
const TONE_BY_TYPE: Partial<Record<NotificationType, Tone>> = {
  correction_approved: "success",
  correction_rejected: "danger",
  tap_conflict: "warning",
  member_tap_conflict: "warning",
  contract_signed: "success",
  contract_withdrawn: "neutral",
  document_expires_today: "danger",
  document_expired: "danger",
  month_reopened: "warning",
};

export function getAppearance(category: NotificationCategory, type: NotificationType): Appearance {
  // A newer server may send a category that this version does not know.
  const { icon, tone } = CATEGORY_APPEARANCES[category] ?? { icon: Notification, tone: "accent" };
  return { icon, tone: TONE_BY_TYPE[type] ?? tone };
}
