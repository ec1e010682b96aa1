import { InfoCircle, type Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useCompactLayout, useTheme, type Tone } from "../theme";
import { AlertText } from "./AlertText";
import type { Action } from "./SectionTitle";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
}

const MAX_INLINE_ACTION_LENGTH = 10;

/** A notice within the content. Screen readers announce a `danger` banner at once. */
export function Banner({
  message,
  title,
  tone = "warning",
  icon: BannerIcon = InfoCircle,
  action,
}: BannerProps): ReactNode {
  const { text, tint } = useTheme().tones[tone];
  const isCompact = useCompactLayout();
  const isActionStacked = isCompact || (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  const MessageText = tone === "danger" ? AlertText : Text;
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <BannerIcon size={20} color={text} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        <MessageText variant="meta" weight={title ? "medium" : "semibold"} color={tone}>
          {message}
        </MessageText>
        {action && isActionStacked && (
          <TextLink {...action} color={tone} align="left" style={styles.stackedAction} />
        )}
      </View>
      {action && !isActionStacked && (
        <TextLink {...action} color={tone} style={styles.inlineAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.listItem,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: 2 },
  inlineAction: { marginVertical: -spacing.md },
  stackedAction: {
    alignSelf: "flex-start",
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
});
