import type { ViewerPhoto } from "../../../components/photos";
import { i18n } from "../../../i18n";
import { formatDateTime } from "../../../utils";
import { getSenderName } from "../messageText";
import { type ChatMessage, isUnsent } from "./timeline";

// A bubble crops a very tall or very wide photo. The viewer shows all of it.
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

export interface MessagePhoto extends ViewerPhoto {
  frameAspectRatio: number;
}

function getAspectRatio(message: ChatMessage): number {
  if (!isUnsent(message)) return message.photoAspectRatio ?? 1;
  return message.photo ? message.photo.width / message.photo.height : 1;
}

export function getMessagePhoto(message: ChatMessage, ownId: string): MessagePhoto | null {
  const photo = isUnsent(message) ? message.photo : message.photoKey;
  if (!photo) return null;
  const name = getSenderName(message, ownId);
  return {
    photo,
    label:
      message.senderId === ownId ? i18n.t("chat.ownPhoto") : i18n.t("chat.photoFrom", { name }),
    description: formatDateTime(message.sentAt),
    frameAspectRatio: Math.min(
      Math.max(getAspectRatio(message), MIN_ASPECT_RATIO),
      MAX_ASPECT_RATIO,
    ),
  };
}
