import { Slash } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText, View } from "react-native";

import { playHaptic, Pressable, Row, Text } from "../../../components";
import { PhotoThumbnail } from "../../../components/photos";
import { createStyles, useTheme } from "../../../theme";
import { formatTime } from "../../../utils";
import { describeMessage, getSenderName } from "../messageText";
import { BUBBLE_RADIUS } from "./bubbleMetrics";
import { useConversation } from "./ConversationContext";
import { splitLinks } from "./links";
import { getMessagePhoto } from "./messagePhoto";
import { openLink } from "./openLink";
import { type ChatMessage, isTombstone } from "./timeline";

const PHOTO_BUBBLE_WIDTH = 250;
const PHOTO_INSET = 4;

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
}

function LinkedText({ text, isOwn }: { text: string; isOwn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Text color={isOwn ? "onPrimary" : "default"}>
      {splitLinks(text).map(({ text: segment, url }, index) =>
        url ? (
          <NativeText
            key={index}
            onPress={() => openLink(url)}
            style={[styles.link, !isOwn && styles.receivedLink]}
          >
            {segment}
          </NativeText>
        ) : (
          segment
        ),
      )}
    </Text>
  );
}

export function MessageBubble({ message, isOwn }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { ownId, showOverlay } = useConversation();
  const photo = getMessagePhoto(message, ownId);

  function showActions(): void {
    playHaptic("selection");
    showOverlay({ type: "actions", message });
  }

  if (isTombstone(message)) {
    return (
      <Row gap="sm" style={[styles.bubble, styles.text, styles.tombstone]}>
        <Slash size={15} color={colors.textSecondary} />
        <Text variant="meta" style={styles.shrink}>
          {describeMessage(message)}
        </Text>
      </Row>
    );
  }
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received, photo && styles.withPhoto]}>
      {photo && (
        <PhotoThumbnail
          photo={photo.photo}
          label={photo.label}
          onPress={() => showOverlay({ type: "photo", message })}
          onLongPress={showActions}
          style={[styles.photo, { aspectRatio: photo.frameAspectRatio }]}
        />
      )}
      {message.text !== "" && (
        <Pressable
          feedback="opacity"
          aria-label={t("chat.message.label", {
            name: getSenderName(message, ownId),
            time: formatTime(message.sentAt),
            text: message.text,
          })}
          accessibilityHint={t("chat.message.hint")}
          onPress={showActions}
          onLongPress={showActions}
          style={[styles.text, photo && styles.photoCaption]}
        >
          <LinkedText text={message.text} isOwn={isOwn} />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme, tones }) => ({
  bubble: { maxWidth: "100%", borderRadius: BUBBLE_RADIUS },
  own: { backgroundColor: colors.primary },
  // The dark surface is too close to the page to outline a bubble.
  received: { backgroundColor: scheme === "dark" ? colors.input : colors.surface },
  tombstone: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.controlOutline },
  text: { minWidth: 44, paddingHorizontal: 14, paddingVertical: 11 },
  shrink: { flexShrink: 1 },
  withPhoto: { width: PHOTO_BUBBLE_WIDTH, padding: PHOTO_INSET },
  photo: { width: "100%", borderRadius: BUBBLE_RADIUS - PHOTO_INSET },
  photoCaption: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 7 },
  link: { textDecorationLine: "underline" },
  receivedLink: { color: tones.accent.text },
}));
