import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../theme";
import { Row } from "./Stack";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

/** A labelled callback, rendered as a link or a button by the component that takes it. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <Row wrap style={styles.row}>
      <Text role="heading" variant="meta" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs + 2, marginBottom: -2, paddingHorizontal: spacing.xs },
  title: { flexGrow: 1, maxWidth: "100%" },
  // The 44-point touch target overlaps the gaps around the row and adds no height.
  action: { marginVertical: -13 },
});
