import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme, type Tone } from "../theme";
import { Badge } from "./Badge";

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
  badgeCount?: number;
}

export function IconTile({
  icon: TileIcon,
  tone = "accent",
  size = 40,
  badgeCount,
}: IconTileProps): ReactNode {
  const { text, tint } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <TileIcon size={size / 2} color={text} />
      <Badge count={badgeCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: -5, left: "64%" },
});
