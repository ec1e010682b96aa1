import type { UseQueryResult } from "@tanstack/react-query";
import { CloudCross } from "iconsax-react-nativejs";
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { MessageResponse, ThreadResponse } from "../../../api/generated/types.gen";
import { Banner, ScreenFrame, screenStyles } from "../../../components";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useUnsentMessages } from "../../../services/chat/hooks";
import { useMembership } from "../../../services/session/AccountProvider";
import { DeletionBanner } from "../../privacy/DeletionNotice";
import { useIsAccountLocked } from "../../privacy/queries";
import { Composer } from "./Composer";
import { ConversationContext, type Overlay } from "./ConversationContext";
import { MessageList, type MessageListHandle } from "./MessageList";
import { MessageOverlays } from "./MessageOverlays";
import { buildTimeline, isUnread } from "./timeline";
import { useReadMarker } from "./useReadMarker";

interface ConversationProps {
  thread: ThreadResponse;
  /** The message whose comments are shown, or null for the thread itself. */
  parentId: string | null;
  messages: MessageResponse[];
  /** The catch-up, if it failed. Without any row, `empty` shows that failure. */
  failedSync: UseQueryResult | null;
  header: ReactNode;
  empty?: ReactNode;
  /** Shown above the oldest message. */
  listStart?: ReactElement;
  onStartReached?: () => void;
}

function SyncNotice({ failedSync }: Pick<ConversationProps, "failedSync">): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return <Banner icon={CloudCross} message={t("chat.thread.offline")} />;
  if (!failedSync) return null;
  return (
    <Banner
      message={t("chat.thread.catchUpFailed")}
      action={{ label: t("common.retry"), onPress: () => void failedSync.refetch() }}
    />
  );
}

/** Returns the notice that says why the user cannot write in `thread`, or null if they can. */
function useReadOnlyNotice(thread: ThreadResponse): ReactNode {
  const { t } = useTranslation();
  if (useIsAccountLocked()) return <DeletionBanner />;
  if (!thread.isReadOnly) return null;
  return <Banner tone="info" message={t("chat.thread.readOnly", { name: thread.title })} />;
}

/** The message list, the composer and the sheets that a thread and a comment view share. */
export function Conversation({
  thread,
  parentId,
  messages,
  failedSync,
  header,
  empty,
  ...listProps
}: ConversationProps): ReactNode {
  const { id: ownId } = useMembership();
  const listRef = useRef<MessageListHandle>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const markers = useReadMarker(thread, parentId, isAtEnd);
  const unsentMessages = useUnsentMessages(thread.id);
  const readOnlyNotice = useReadOnlyNotice(thread);
  const rows = buildTimeline({ messages, unsentMessages, ownId, parentId, ...markers });
  const isChannel = thread.type === "channel";
  const context = useMemo(
    () => ({ isChannel, ownId, parentId, showOverlay: setOverlay }),
    [isChannel, ownId, parentId],
  );
  const unreadCount = rows.filter(
    (row) => "message" in row && isUnread(row.message, ownId, thread.readSequenceNumber),
  ).length;

  return (
    <ConversationContext value={context}>
      <ScreenFrame
        offlineBanner={false}
        edges={{ hasContentAbove: rows.length > 0, hasContentBelow: !isAtEnd }}
        header={
          <>
            {header}
            <SyncNotice failedSync={rows.length > 0 ? failedSync : null} />
          </>
        }
        footer={
          readOnlyNotice ?? (
            <Composer
              threadId={thread.id}
              parentId={parentId}
              onSend={() => listRef.current?.scrollToEnd()}
            />
          )
        }
      >
        {rows.length > 0 ? (
          <MessageList
            {...listProps}
            ref={listRef}
            rows={rows}
            unreadCount={unreadCount}
            isAtEnd={isAtEnd}
            onAtEndChange={setIsAtEnd}
          />
        ) : (
          <ScrollView contentContainerStyle={[screenStyles.column, styles.empty]}>
            {empty}
          </ScrollView>
        )}
      </ScreenFrame>
      <MessageOverlays overlay={overlay} rows={rows} onClose={() => setOverlay(null)} />
    </ConversationContext>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
