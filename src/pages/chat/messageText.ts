import { i18n } from "../../i18n";
import { type ChatMessage, isUnsent } from "./conversation/timeline";

export function getSenderName(message: ChatMessage, ownId: string): string {
  if (isUnsent(message) || message.senderId === ownId) return i18n.t("chat.you");
  return message.senderName ?? i18n.t("chat.formerMember");
}

/** The text, or words for a message that has none. */
export function describeMessage(message: ChatMessage): string {
  if (!isUnsent(message) && message.deletedBy) return i18n.t(`chat.deletedBy.${message.deletedBy}`);
  return message.text || i18n.t("chat.photo");
}
