import { CloseCircle, type Icon } from "iconsax-react-nativejs";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useTheme } from "../theme";
import { IconButton } from "./IconButton";
import { Pressable } from "./Pressable";
import { Row } from "./Stack";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  icon?: Icon;
  /** With `onPress`, makes the chip one choice of several. Alone, it only highlights the chip. */
  selected?: boolean;
  onPress?: () => void;
  /** Adds a remove button. It is ignored on a chip that has `onPress`. */
  onRemove?: () => void;
  /** `surface` is for a chip placed directly on the page, outside a card. */
  variant?: "input" | "surface";
}

const CHIP_HEIGHT = 38;
/** Extends the touch target beyond the visible chip. */
const TOUCH_PADDING = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export function Chip({
  label,
  icon: ChipIcon,
  selected,
  onPress,
  onRemove,
  variant = "input",
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const chip = (
    <View
      style={[styles.chip, { backgroundColor: selected ? tones.accent.tint : colors[variant] }]}
    >
      {ChipIcon && <ChipIcon size={18} color={tones.accent.text} />}
      <Text variant="label" color={selected ? "accent" : "default"} style={styles.label}>
        {label}
      </Text>
      {onRemove && !onPress && (
        <IconButton
          variant="plain"
          color={selected ? "accent" : "secondary"}
          icon={CloseCircle}
          label={t("common.removeItem", { label })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );

  if (!onPress) return <View style={styles.touchTarget}>{chip}</View>;
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {chip}
    </Pressable>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap gap="none" style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: "100%", paddingVertical: TOUCH_PADDING },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, paddingVertical: 6 },
  removeButton: { marginVertical: -TOUCH_PADDING, marginLeft: -11, marginRight: -17 },
  group: { columnGap: spacing.sm, rowGap: 2, marginVertical: -TOUCH_PADDING },
});
