import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadResponse } from "../../api/generated/types.gen";
import { ErrorState, Header, Screen } from "../../components";
import { useThreadsQuery } from "../../services/chat/hooks";
import { useMembership } from "../../services/session/AccountProvider";
import { ChatUnavailableScreen } from "./ChatUnavailableScreen";
import { ConversationSkeleton } from "./conversation/ConversationSkeleton";

interface ThreadLoaderProps {
  threadId: string;
  children: (thread: ThreadResponse) => ReactNode;
}

/** Finds the thread in the thread list. A notification can open one that is not cached yet. */
export function ThreadLoader(props: ThreadLoaderProps): ReactNode {
  return useMembership().active ? <ActiveThreadLoader {...props} /> : <ChatUnavailableScreen />;
}

function ActiveThreadLoader({ threadId, children }: ThreadLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useThreadsQuery(threadId);
  const thread = query.data?.find(({ id }) => id === threadId);

  if (thread) return <Fragment key={threadId}>{children(thread)}</Fragment>;
  if (query.isSuccess && !query.isFetching) return <ChatUnavailableScreen />;
  return (
    <Screen header={<Header title={t("navigation.Messages")} />}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <ConversationSkeleton />
      )}
    </Screen>
  );
}
