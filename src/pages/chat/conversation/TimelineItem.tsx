import { useNavigation } from "@react-navigation/native";
import { Message } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow, Pill, Row, Text } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { spacing, useTheme } from "../../../theme";
import { formatDayLabel, getToday } from "../../../utils";
import { describeMessage, getSenderName } from "../messageText";
import { useConversation } from "./ConversationContext";
import { MessageRow } from "./MessageRow";
import { type ChatMessage, isUnsent, type TimelineRow } from "./timeline";

function DaySeparator({ date }: { date: string }): ReactNode {
  const today = getToday(useMembership().workplace.utcOffsetMinutes);
  const backgroundColor = useTheme().colors.surface;
  return <Pill label={formatDayLabel(date, today)} style={[styles.day, { backgroundColor }]} />;
}

function LabeledDivider({ label, isAccent }: { label: string; isAccent?: boolean }): ReactNode {
  const { colors } = useTheme();
  const lineStyle = [
    styles.line,
    isAccent
      ? { backgroundColor: colors.progress }
      : { backgroundColor: colors.controlOutline, opacity: 0.3 },
  ];
  return (
    <Row style={styles.divider}>
      <View style={lineStyle} />
      <Text variant="caption" weight="bold" color={isAccent ? "accent" : "secondary"}>
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

function CommentNotice({
  message,
  parentId,
}: {
  message: ChatMessage;
  parentId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getSenderName(message, useConversation().ownId);
  const hasFailed = isUnsent(message);
  return (
    <View style={styles.notice}>
      <ListRow
        icon={Message}
        tone={hasFailed ? "danger" : "accent"}
        title={
          hasFailed ? t("chat.message.commentNotSent") : t("chat.message.commentedBy", { name })
        }
        subtitle={describeMessage(message)}
        subtitleLines={2}
        onPress={() =>
          navigation.navigate("Comments", { threadId: message.threadId, messageId: parentId })
        }
      />
    </View>
  );
}

export function TimelineItem({ row }: { row: TimelineRow }): ReactNode {
  const { t } = useTranslation();
  switch (row.type) {
    case "day":
      return <DaySeparator date={row.date} />;
    case "unread":
      return <LabeledDivider isAccent label={t("chat.thread.newDivider")} />;
    case "commentsStart": {
      const count = row.commentCount;
      const label = count > 0 ? t("chat.message.comments", { count }) : t("chat.comments.none");
      return <LabeledDivider label={label} />;
    }
    case "comment":
      return <CommentNotice message={row.message} parentId={row.parentId} />;
    case "message":
      return (
        <MessageRow
          message={row.message}
          isFirstInGroup={row.isFirstInGroup}
          isLastInGroup={row.isLastInGroup}
          commentCount={row.commentCount}
        />
      );
  }
}

const styles = StyleSheet.create({
  day: { alignSelf: "center", marginTop: spacing.md },
  divider: { marginTop: spacing.lg },
  line: { flex: 1, height: 1 },
  notice: { marginTop: spacing.md },
});
