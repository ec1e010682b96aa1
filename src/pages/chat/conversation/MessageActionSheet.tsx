import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { Copy, Eye, Flag, Link21, Message, Refresh2, Trash } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MessageResponse } from "../../../api/generated/types.gen";
import { ActionSheet, type SheetAction, showToast } from "../../../components";
import type { UnsentMessage } from "../../../services/chat/hooks";
import { useMembership } from "../../../services/session/AccountProvider";
import { type MessageSheetProps, useConversation } from "./ConversationContext";
import { splitLinks } from "./links";
import { MessageQuote } from "./MessageQuote";
import { openLink } from "./openLink";
import { type ChatMessage, isUnsent } from "./timeline";
import { useDiscardMessage, useRetryMessage } from "./useOutboxActions";

/** A false entry is an action that does not apply. */
type ActionList = (SheetAction | false)[];

export function MessageActionSheet({
  message,
  ...sheetProps
}: MessageSheetProps<ChatMessage>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const { isChannel, ownId, parentId, showOverlay } = useConversation();
  const retryMessage = useRetryMessage();
  const discardMessage = useDiscardMessage();

  async function copyText(): Promise<void> {
    await setStringAsync(message.text);
    showToast({ title: t("chat.actions.copied") });
  }

  // Screen readers cannot reach a link inside a bubble, so the first one is listed here too.
  const [url] = splitLinks(message.text).flatMap((segment) => segment.url ?? []);
  const textActions: ActionList = [
    message.text !== "" && { icon: Copy, label: t("chat.actions.copy"), onPress: copyText },
    url !== undefined && {
      icon: Link21,
      label: t("chat.actions.openLink"),
      onPress: () => openLink(url),
    },
  ];

  function listUnsentActions(unsent: UnsentMessage): ActionList {
    const { hasFailed, photo } = unsent;
    return [
      hasFailed && {
        icon: Refresh2,
        label: t("common.retry"),
        onPress: () => retryMessage(unsent),
      },
      ...textActions,
      (hasFailed || photo !== null) && {
        icon: Trash,
        label: t("chat.actions.discard"),
        destructive: true,
        onPress: () => discardMessage(unsent),
      },
    ];
  }

  function listSentActions(sent: MessageResponse): ActionList {
    const isOwn = sent.senderId === ownId;
    return [
      parentId === null && {
        icon: Message,
        label: t("chat.actions.comment"),
        onPress: () =>
          navigation.navigate("Comments", { threadId: sent.threadId, messageId: sent.id }),
      },
      ...textActions,
      isOwn &&
        isChannel && {
          icon: Eye,
          label: t("chat.actions.readers"),
          onPress: () => showOverlay({ type: "readers", message: sent }),
        },
      !isOwn && {
        icon: Flag,
        label: t("chat.actions.report"),
        onPress: () => showOverlay({ type: "report", message: sent }),
      },
      (isOwn || (isChannel && role === "admin")) && {
        icon: Trash,
        label: t(isOwn ? "chat.actions.delete" : "chat.actions.remove"),
        destructive: true,
        onPress: () => showOverlay({ type: "delete", message: sent }),
      },
    ];
  }

  const actions = isUnsent(message) ? listUnsentActions(message) : listSentActions(message);
  return (
    <ActionSheet
      {...sheetProps}
      title={t("chat.actions.title")}
      actions={actions.filter((action) => action !== false)}
    >
      <MessageQuote message={message} />
    </ActionSheet>
  );
}
