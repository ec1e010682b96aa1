import { type ReactNode, useState } from "react";

import { PhotoViewer } from "../../../components/photos";
import { getMessageKey } from "../../../services/chat/outbox";
import { type Overlay, useConversation } from "./ConversationContext";
import { DeleteMessageSheet } from "./DeleteMessageSheet";
import { MessageActionSheet } from "./MessageActionSheet";
import { getMessagePhoto } from "./messagePhoto";
import { ReadersSheet } from "./ReadersSheet";
import { ReportSheet } from "./ReportSheet";
import { type ChatMessage, isUnsent, type TimelineRow } from "./timeline";

interface MessageOverlaysProps {
  overlay: Overlay | null;
  rows: TimelineRow[];
  onClose: () => void;
}

interface ConversationPhotosProps extends Omit<MessageOverlaysProps, "overlay"> {
  message: ChatMessage;
}

/** Pages through the photos that were loaded when it opened, so that new ones do not shift it. */
function ConversationPhotos({ message, rows, onClose }: ConversationPhotosProps): ReactNode {
  const { ownId } = useConversation();
  const [photos] = useState(() =>
    rows.flatMap((row) => {
      const photo = row.type === "message" && getMessagePhoto(row.message, ownId);
      return photo ? [{ ...photo, key: row.key }] : [];
    }),
  );
  const index = photos.findIndex(({ key }) => key === getMessageKey(message));
  const viewerPhotos = photos.map(({ photo, label, description }) => ({
    photo,
    label,
    description,
  }));
  return <PhotoViewer photos={viewerPhotos} initialIndex={index} onClose={onClose} />;
}

export function MessageOverlays({ overlay, rows, onClose }: MessageOverlaysProps): ReactNode {
  // A sheet keeps its message while it fades out, and its pending action runs after that.
  const [lastOverlay, setLastOverlay] = useState(overlay);
  if (overlay && overlay !== lastOverlay) setLastOverlay(overlay);
  if (!lastOverlay) return null;

  const { message } = lastOverlay;
  const getSheetProps = (type: Overlay["type"]) => ({ visible: overlay?.type === type, onClose });
  return (
    <>
      <MessageActionSheet message={message} {...getSheetProps("actions")} />
      {overlay?.type === "photo" && (
        <ConversationPhotos message={message} rows={rows} onClose={onClose} />
      )}
      {!isUnsent(message) && (
        <>
          <ReadersSheet message={message} {...getSheetProps("readers")} />
          <DeleteMessageSheet message={message} {...getSheetProps("delete")} />
          <ReportSheet key={message.id} message={message} {...getSheetProps("report")} />
        </>
      )}
    </>
  );
}
