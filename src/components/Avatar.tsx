import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, useTheme, type Tone } from "../theme";
import { getInitials } from "../utils/text";
import { Text } from "./Text";

const AVATAR_TONES: Tone[] = ["accent", "success", "info", "warning", "danger"];
const MIN_FONT_SIZE = 11;

/** Derives the tone from `name`, so that a person has the same colour on every screen. */
function getAvatarTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? "accent";
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = getAvatarTone(name) }: AvatarProps): ReactNode {
  const { tint } = useTheme().tones[tone];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        weight="bold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
