import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { MessageResponse } from "../../../api/generated/types.gen";
import { Pressable, Text } from "../../../components";
import { useChat } from "../../../services/chat/ChatContext";
import { splitByReadState } from "../../../services/chat/history";
import type { UnsentMessage } from "../../../services/chat/hooks";
import { formatTime } from "../../../utils";
import { CAPTION_HIT_SLOP } from "./bubbleMetrics";
import { useConversation } from "./ConversationContext";
import { useRetryMessage } from "./useOutboxActions";

export function ReadStatus({ message }: { message: MessageResponse }): ReactNode {
  const { t } = useTranslation();
  const { isChannel, showOverlay } = useConversation();
  const count = useStore(
    useChat().histories.state,
    (state) => splitByReadState(state[message.threadId]?.members ?? [], message).readers.length,
  );
  const time = formatTime(message.sentAt);

  if (message.deletedBy) return <Text variant="caption">{time}</Text>;
  if (!isChannel || count === 0) {
    return (
      <Text variant="caption">
        {time} · {t(count > 0 ? "chat.message.read" : "chat.message.sent")}
      </Text>
    );
  }
  return (
    <Pressable
      feedback="opacity"
      hitSlop={CAPTION_HIT_SLOP}
      accessibilityHint={t("chat.actions.readers")}
      onPress={() => showOverlay({ type: "readers", message })}
    >
      <Text variant="caption">
        {time} · {t("chat.message.readBy", { count })}
      </Text>
    </Pressable>
  );
}

export function UnsentStatus({ message }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const retryMessage = useRetryMessage();
  const progress = useStore(
    useChat().outbox.state,
    (state) => state.uploadProgressByKey[message.idempotencyKey],
  );

  if (!message.hasFailed) {
    const isUploading = progress !== undefined && message.photoKey === null;
    return (
      <Text variant="caption" tabular>
        {isUploading
          ? t("chat.message.uploading", { percent: Math.round(progress * 100) })
          : t("chat.message.sending")}
      </Text>
    );
  }
  return (
    <>
      {message.refusal && (
        <Text variant="caption" color="danger" align="right">
          {message.refusal}
        </Text>
      )}
      <Pressable
        feedback="opacity"
        hitSlop={CAPTION_HIT_SLOP}
        onPress={() => retryMessage(message)}
      >
        <Text variant="caption" weight="bold" color="danger">
          {t("chat.message.notSent")}
        </Text>
      </Pressable>
    </>
  );
}
