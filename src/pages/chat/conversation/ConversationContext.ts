import { createContext } from "react";

import type { MessageResponse } from "../../../api/generated/types.gen";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import type { ChatMessage } from "./timeline";

/** The sheet or viewer that is open over the conversation. */
export type Overlay =
  | { type: "actions" | "photo"; message: ChatMessage }
  | { type: "readers" | "delete" | "report"; message: MessageResponse };

export interface ConversationValue {
  isChannel: boolean;
  ownId: string;
  /** The message whose comments are shown, or null in the thread itself. */
  parentId: string | null;
  showOverlay: (overlay: Overlay) => void;
}

export const ConversationContext = createContext<ConversationValue | null>(null);

export function useConversation(): ConversationValue {
  return useRequiredContext(ConversationContext, "Conversation");
}

export interface MessageSheetProps<Message = MessageResponse> {
  message: Message;
  visible: boolean;
  onClose: () => void;
}
