import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadResponse } from "../../api/generated/types.gen";
import { ErrorState, Header, Screen } from "../../components";
import { useChat } from "../../services/chat/ChatContext";
import { listRecentMessages } from "../../services/chat/history";
import { useThreadHistory } from "../../services/chat/hooks";
import { Conversation } from "./conversation/Conversation";
import { ConversationSkeleton } from "./conversation/ConversationSkeleton";
import { createSyncOptions, useThreadSync } from "./conversation/useThreadSync";
import { ThreadLoader } from "./ThreadLoader";

type Props = StaticScreenProps<{ threadId: string; messageId: string }>;

export function CommentsScreen({ route }: Props): ReactNode {
  const { threadId, messageId } = route.params;
  return (
    <ThreadLoader threadId={threadId}>
      {(thread) => <CommentConversation key={messageId} thread={thread} messageId={messageId} />}
    </ThreadLoader>
  );
}

interface CommentConversationProps {
  thread: ThreadResponse;
  messageId: string;
}

function CommentConversation({ thread, messageId }: CommentConversationProps): ReactNode {
  const { t } = useTranslation();
  const { loader } = useChat();
  const history = useThreadHistory(thread.id);
  const threadSync = useThreadSync(thread.id);
  // Comments follow their parent, so the thread's range holds all of them if it holds the parent.
  const isInRange = history.range && listRecentMessages(history).some(({ id }) => id === messageId);
  const commentSync = useQuery({
    ...createSyncOptions("comments", messageId, () => loader.loadComments(thread.id, messageId)),
    enabled: !isInRange,
  });
  const sync = isInRange ? threadSync : commentSync;
  const header = <Header title={t("chat.comments.title")} status={thread.title} />;

  if (!history.messages.some(({ id }) => id === messageId)) {
    return (
      <Screen header={header}>
        {sync.isError ? (
          <ErrorState error={sync.error} onRetry={() => void sync.refetch()} />
        ) : (
          <ConversationSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Conversation
      thread={thread}
      parentId={messageId}
      messages={history.messages}
      failedSync={sync.isError ? sync : null}
      header={header}
    />
  );
}
