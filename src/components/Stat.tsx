import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextColor } from "./Text";

interface StatProps {
  label: string;
  value: string;
  caption?: string;
  color?: TextColor;
}

/** A large figure with its label. In a `<Row wrap>`, figures that do not fit stack. */
export function Stat({ label, value, caption, color }: StatProps): ReactNode {
  return (
    <View accessible style={styles.stat}>
      <Text variant="meta">{label}</Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: "100%", gap: 2 } });
