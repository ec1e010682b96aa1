import { LoginCurve, LogoutCurve } from "iconsax-react-nativejs";
import { type ReactNode, useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { Pressable, SuccessCheck, Text } from "../../../components";
import { getNextTapType } from "../../../services/taps/clockState";
import type { Clock } from "../../../services/taps/useClock";
import { COMPACT_MAX_FONT_SCALE, radii, spacing, useTheme } from "../../../theme";
import { useTapHandler } from "./useTapHandler";

export const BUTTON_SIZE = 180;
const ICON_SIZE = 42;
const SUCCESS_CHECK_DURATION_MS = 1200;

export function ClockButton({ clock }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const handleTap = useTapHandler(clock);
  const [isCheckVisible, setIsCheckVisible] = useState(false);

  useEffect(() => {
    if (!isCheckVisible) return;
    const timer = setTimeout(() => setIsCheckVisible(false), SUCCESS_CHECK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCheckVisible]);

  async function handlePress(): Promise<void> {
    if (await handleTap()) setIsCheckVisible(true);
  }

  const type = getNextTapType(clock.state);
  const label = t(`home.button.${type}`);
  const ButtonIcon = type === "in" ? LoginCurve : LogoutCurve;
  const [startColor, endColor, shadowColor] =
    type === "in"
      ? [colors.clockOffStart, colors.clockOffEnd, `${colors.clockOffStart}55`]
      : [colors.clockWorkingStart, colors.clockWorkingEnd, colors.shadow];

  return (
    <Pressable
      aria-label={label}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        { backgroundColor: endColor, boxShadow: `0 10px 24px ${shadowColor}` },
      ]}
    >
      <Svg width={BUTTON_SIZE} height={BUTTON_SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.25" y1="0" x2="0.75" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r={BUTTON_SIZE / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.icon}>
        {isCheckVisible ? (
          <SuccessCheck size={ICON_SIZE} colors={{ text: endColor, tint: colors.onClock }} />
        ) : (
          <ButtonIcon size={ICON_SIZE} color={colors.onClock} />
        )}
      </View>
      <Text
        variant="heading"
        weight="extrabold"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, { color: colors.onClock }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.full,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
  label: { paddingHorizontal: spacing.lg, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
});
