import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { deleteMessageMutation } from "../../../api/generated/@tanstack/react-query.gen";
import { ConfirmSheet } from "../../../components";
import { useChat } from "../../../services/chat/ChatContext";
import { refetchThreadLists } from "../../../services/chat/threadListCache";
import { type MessageSheetProps, useConversation } from "./ConversationContext";
import { MessageQuote } from "./MessageQuote";

export function DeleteMessageSheet({ message, visible, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { histories } = useChat();
  const isOwn = message.senderId === useConversation().ownId;
  const { mutate, reset, isPending, error } = useMutation({
    ...deleteMessageMutation(),
    onSuccess(tombstone) {
      histories.merge(tombstone.threadId, [tombstone]);
      refetchThreadLists(queryClient);
    },
  });

  function closeSheet(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      onClose={closeSheet}
      title={t(isOwn ? "chat.delete.title" : "chat.delete.removeTitle")}
      message={t(isOwn ? "chat.delete.message" : "chat.delete.removeMessage")}
      confirmLabel={t(isOwn ? "common.delete" : "common.remove")}
      busy={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => mutate({ path: { messageId: message.id } }, { onSuccess: closeSheet })}
    >
      <MessageQuote message={message} />
    </ConfirmSheet>
  );
}
