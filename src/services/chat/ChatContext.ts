import { createContext } from "react";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import type { UserStore } from "../storage/userStore";
import type { Drafts } from "./drafts";
import type { HistoryLoader } from "./HistoryLoader";
import type { HistoryStore } from "./HistoryStore";
import type { OutboxSender } from "./OutboxSender";
import type { ReadMarkerSender } from "./ReadMarkerSender";

export interface Chat {
  histories: HistoryStore;
  loader: HistoryLoader;
  outbox: OutboxSender;
  drafts: UserStore<Drafts>;
  readMarkers: ReadMarkerSender;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  return useRequiredContext(ChatContext, "ChatProvider");
}
