import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

/** A note about the card above it, aligned with the section titles. */
export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="meta" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
