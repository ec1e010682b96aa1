import { useNavigation } from "@react-navigation/native";
import { Message } from "iconsax-react-nativejs";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, Pill, Pressable, Row, Text } from "../../../components";
import { radii, spacing, useTheme } from "../../../theme";
import { formatTime } from "../../../utils";
import { getSenderName } from "../messageText";
import { AVATAR_SIZE, CAPTION_HIT_SLOP } from "./bubbleMetrics";
import { useConversation } from "./ConversationContext";
import { ReadStatus, UnsentStatus } from "./DeliveryStatus";
import { MessageBubble } from "./MessageBubble";
import { type BubbleLayout, type ChatMessage, isUnsent } from "./timeline";

interface MessageRowProps extends BubbleLayout {
  message: ChatMessage;
}

function CommentsLink({ message, commentCount }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useTheme().colors.surface;
  if (commentCount === 0 || isUnsent(message)) return null;
  const params = { threadId: message.threadId, messageId: message.id };
  return (
    <Pressable hitSlop={CAPTION_HIT_SLOP} onPress={() => navigation.navigate("Comments", params)}>
      <Pill
        tone="accent"
        icon={Message}
        label={t("chat.message.comments", { count: commentCount })}
        style={{ backgroundColor }}
      />
    </Pressable>
  );
}

function OwnMessage(props: MessageRowProps): ReactNode {
  const { message, isLastInGroup } = props;
  return (
    <View style={[styles.column, styles.ownColumn]}>
      <MessageBubble isOwn message={message} />
      <CommentsLink {...props} />
      {isUnsent(message) ? (
        <UnsentStatus message={message} />
      ) : (
        isLastInGroup && <ReadStatus message={message} />
      )}
    </View>
  );
}

function ReceivedMessage(props: MessageRowProps): ReactNode {
  const { message, isFirstInGroup, isLastInGroup } = props;
  const { isChannel, ownId } = useConversation();
  const name = getSenderName(message, ownId);
  const backgroundColor = useTheme().colors.surface;
  const time = formatTime(message.sentAt);
  return (
    <Row gap="sm" align="flex-end">
      {isChannel && (
        <View style={styles.avatar}>
          {isLastInGroup && (
            <View style={[styles.avatarRing, { backgroundColor }]}>
              <Avatar name={name} size={AVATAR_SIZE} />
            </View>
          )}
        </View>
      )}
      <View style={styles.column}>
        {isChannel && isFirstInGroup && (
          <Text variant="caption" style={styles.caption}>
            {name} · {time}
          </Text>
        )}
        <MessageBubble isOwn={false} message={message} />
        <CommentsLink {...props} />
        {!isChannel && isLastInGroup && (
          <Text variant="caption" style={styles.caption}>
            {time}
          </Text>
        )}
      </View>
    </Row>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const isOwn = props.message.senderId === useConversation().ownId;
  return (
    <View style={props.isFirstInGroup ? styles.groupStart : styles.grouped}>
      {isOwn ? <OwnMessage {...props} /> : <ReceivedMessage {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { marginTop: spacing.md },
  grouped: { marginTop: 3 },
  column: { width: "80%", alignItems: "flex-start", gap: spacing.xs },
  ownColumn: { alignSelf: "flex-end", alignItems: "flex-end" },
  avatar: { width: AVATAR_SIZE },
  avatarRing: { margin: -2, padding: 2, borderRadius: radii.full },
  caption: { paddingHorizontal: 6 },
});
