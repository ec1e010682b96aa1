import type { StaticScreenProps } from "@react-navigation/native";
import { Messages2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadResponse } from "../../api/generated/types.gen";
import { EmptyState, Header, QueryState } from "../../components";
import { listRecentMessages } from "../../services/chat/history";
import { useThreadHistory } from "../../services/chat/hooks";
import { Conversation } from "./conversation/Conversation";
import { ConversationSkeleton } from "./conversation/ConversationSkeleton";
import { OlderMessagesState, useOlderMessages } from "./conversation/OlderMessages";
import { useThreadSync } from "./conversation/useThreadSync";
import { MuteButton } from "./MuteButton";
import { ThreadLoader } from "./ThreadLoader";

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactNode {
  return (
    <ThreadLoader threadId={route.params.threadId}>
      {(thread) => <ThreadConversation thread={thread} />}
    </ThreadLoader>
  );
}

function ThreadConversation({ thread }: { thread: ThreadResponse }): ReactNode {
  const { t } = useTranslation();
  const history = useThreadHistory(thread.id);
  const sync = useThreadSync(thread.id);
  const olderMessages = useOlderMessages(thread.id);
  const isChannel = thread.type === "channel";
  const memberCount = history.members.length;
  const channelStatus = memberCount
    ? t("chat.thread.channelWithMembers", { count: memberCount })
    : t("chat.thread.channel");

  const emptyState = (
    <EmptyState
      icon={Messages2}
      title={t("chat.thread.emptyTitle")}
      message={t(isChannel ? "chat.thread.emptyChannel" : "chat.thread.emptyDirect", {
        name: thread.title,
      })}
    />
  );

  return (
    <Conversation
      thread={thread}
      parentId={null}
      messages={listRecentMessages(history)}
      failedSync={sync.isError ? sync : null}
      header={
        <Header
          title={thread.title}
          status={isChannel ? channelStatus : t("chat.thread.direct")}
          trailing={<MuteButton thread={thread} />}
        />
      }
      empty={
        <QueryState
          query={{ ...sync, data: history.range ?? undefined }}
          skeleton={<ConversationSkeleton />}
        >
          {() => (olderMessages.hasMore ? <OlderMessagesState {...olderMessages} /> : emptyState)}
        </QueryState>
      }
      listStart={<OlderMessagesState {...olderMessages} />}
      onStartReached={olderMessages.isError ? undefined : olderMessages.load}
    />
  );
}
