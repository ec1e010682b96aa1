import { useQueryClient } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { emitEvent } from "../../api/socket";
import { useSocket } from "../../api/SocketProvider";
import { useDevice } from "../../device";
import { removeCachedImage, useUploadImage } from "../media";
import { useSession } from "../session/SessionProvider";
import { useUserStore } from "../storage/UserStoreProvider";
import { type Chat, ChatContext } from "./ChatContext";
import { DRAFT_STORE } from "./drafts";
import { HistoryLoader } from "./HistoryLoader";
import { HistoryStore } from "./HistoryStore";
import { OUTBOX_STORE } from "./outbox";
import { OutboxSender } from "./OutboxSender";
import { READ_MARKER_STORE, ReadMarkerSender } from "./ReadMarkerSender";
import { useChatEvents, useHistoryPrefetch } from "./useChatEvents";
import { useMessageBanners } from "./useMessageBanners";

/** Everything is bound to this session's socket and token, so it cannot act as the next user. */
function useChatInstance(): Chat {
  const queryClient = useQueryClient();
  const socket = useSocket();
  const { token } = useSession();
  const { imageCache, photoPicker } = useDevice();
  const uploadImage = useUploadImage();
  const outboxStore = useUserStore(OUTBOX_STORE);
  const drafts = useUserStore(DRAFT_STORE);
  const readMarkerStore = useUserStore(READ_MARKER_STORE);

  const [chat] = useState((): Chat => {
    const histories = new HistoryStore(queryClient, {
      onMerged: (messages) => void outbox.removeDelivered(messages),
      onPhotoDeleted: (photoKey) => void removeCachedImage(imageCache, photoKey),
    });
    const outbox: OutboxSender = new OutboxSender(outboxStore, {
      async uploadPhoto(photo, onProgress) {
        return (await uploadImage({ fileUri: photoPicker.getPhotoUri(photo), onProgress })).key;
      },
      async sendMessage(request) {
        const message = await emitEvent(socket, "message:send", request);
        histories.merge(message.threadId, [message]);
      },
      deletePhoto: (photo) => photoPicker.deletePhoto(photo),
    });
    const loader = new HistoryLoader(histories, socket, token);
    const readMarkers = new ReadMarkerSender(readMarkerStore, socket);
    return { histories, loader, outbox, drafts, readMarkers };
  });
  return chat;
}

function ChatEffects({ chat }: { chat: Chat }): ReactNode {
  useChatEvents(chat);
  useHistoryPrefetch(chat);
  useMessageBanners();
  useEffect(() => chat.outbox.start(), [chat]);
  // The socket may have connected before this component mounted.
  useEffect(() => void chat.readMarkers.flush(), [chat]);
  return null;
}

export function ChatProvider({ children }: PropsWithChildren): ReactNode {
  const chat = useChatInstance();
  return (
    <ChatContext value={chat}>
      <ChatEffects chat={chat} />
      {children}
    </ChatContext>
  );
}
