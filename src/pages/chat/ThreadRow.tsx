import { useNavigation } from "@react-navigation/native";
import { Shop } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ThreadResponse } from "../../api/generated/types.gen";
import { Avatar, Badge, IconTile, Row, RowContainer, Stack, Text } from "../../components";
import { i18n } from "../../i18n";
import type { Draft } from "../../services/chat/drafts";
import { type UnsentMessage, useUnsentMessages } from "../../services/chat/hooks";
import { useMembership } from "../../services/session/AccountProvider";
import { type Tone, useCompactLayout, useTheme } from "../../theme";
import { countDaysBetween, formatDate, formatTime, getToday } from "../../utils";
import { describeMessage, getSenderName } from "./messageText";
import { MutedIcon } from "./MutedIcon";

const AVATAR_SIZE = 46;
const DAYS_PER_WEEK = 7;

function formatActivityTime(sentAt: string, today: string): string {
  const dayCount = countDaysBetween(sentAt, today);
  if (dayCount <= 0) return formatTime(sentAt);
  if (dayCount === 1) return i18n.t("common.yesterday");
  if (dayCount < DAYS_PER_WEEK) return formatDate(sentAt, "weekday");
  return formatDate(sentAt, sentAt.slice(0, 4) === today.slice(0, 4) ? "short" : "medium");
}

function getPreview(
  thread: ThreadResponse,
  { ownId, draft, unsent }: { ownId: string; draft?: Draft; unsent: UnsentMessage[] },
): { text: string; tone?: Tone } {
  const failed = unsent.find((message) => message.hasFailed);
  if (failed) {
    return { text: i18n.t("chat.list.notSent", { text: describeMessage(failed) }), tone: "danger" };
  }
  if (draft && thread.unreadCount === 0) {
    const text = draft.text.trim() || i18n.t("chat.photo");
    return { text: i18n.t("chat.list.draft", { text }), tone: "accent" };
  }
  const message = unsent.at(-1) ?? thread.lastMessage;
  if (!message) return { text: i18n.t("chat.list.noMessages") };
  const text = describeMessage(message);
  if (thread.type === "direct" && message.senderId !== ownId) return { text };
  return { text: i18n.t("chat.nameAndText", { name: getSenderName(message, ownId), text }) };
}

export function ThreadRow({ thread, draft }: { thread: ThreadResponse; draft?: Draft }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const { id: ownId, workplace } = useMembership();
  const { id: threadId, title, unreadCount, lastMessage, isMuted } = thread;
  const preview = getPreview(thread, { ownId, draft, unsent: useUnsentMessages(threadId) });
  const isUnread = unreadCount > 0;
  const time =
    lastMessage && formatActivityTime(lastMessage.sentAt, getToday(workplace.utcOffsetMinutes));
  const labelParts = [
    title,
    isUnread && t("chat.unread", { count: unreadCount }),
    isMuted && t("chat.muted"),
    preview.text,
    time,
  ];

  return (
    <RowContainer
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Thread", { threadId })}
    >
      {thread.type === "channel" ? (
        <IconTile icon={Shop} size={AVATAR_SIZE} />
      ) : (
        <Avatar name={title} size={AVATAR_SIZE} />
      )}
      <Stack fill gap="xs">
        <Row gap="xs" wrap={isCompact} justify="space-between">
          <Row gap="xs" style={styles.shrink}>
            <Text
              variant="rowTitle"
              weight={isUnread ? "bold" : "semibold"}
              numberOfLines={1}
              style={styles.shrink}
            >
              {title}
            </Text>
            {isMuted && <MutedIcon size={15} color={colors.textSecondary} />}
          </Row>
          <Text variant="caption" color={isUnread ? "accent" : "secondary"} tabular>
            {time}
          </Text>
        </Row>
        <Row gap="sm">
          <Text
            variant="meta"
            color={preview.tone ?? (isUnread ? "default" : "secondary")}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview.text.replace(/\s+/g, " ")}
          </Text>
          <Badge count={unreadCount} />
        </Row>
      </Stack>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
