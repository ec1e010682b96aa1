import { useSocket } from "../../../api/SocketProvider";
import { showToast } from "../../../components";
import { i18n } from "../../../i18n";
import { useChat } from "../../../services/chat/ChatContext";
import type { OutboxEntry } from "../../../services/chat/outbox";

export function showStorageError(): void {
  showToast({ type: "error", title: i18n.t("chat.storageFailed") });
}

export function useRetryMessage(): (entry: OutboxEntry) => void {
  const { outbox } = useChat();
  const socket = useSocket();
  return (entry) => {
    // Skips what is left of the reconnection delay.
    if (!socket.connected) socket.disconnect().connect();
    outbox.retry(entry).catch(showStorageError);
  };
}

export function useDiscardMessage(): (entry: OutboxEntry) => void {
  const { outbox } = useChat();
  return (entry) => void outbox.remove(entry).catch(showStorageError);
}
