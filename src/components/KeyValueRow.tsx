import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RowContainer } from "./RowContainer";
import { Text } from "./Text";

interface KeyValueRowProps {
  label: string;
  value: string;
  /** Shown struck through before `value`. */
  previousValue?: string;
}

/** A longer value is prose, which reads better in the regular weight. */
const MAX_SEMIBOLD_LENGTH = 60;

/** A label and its value. A value that does not fit beside the label moves under it. */
export function KeyValueRow({ label, value, previousValue }: KeyValueRowProps): ReactNode {
  return (
    <RowContainer accessible style={styles.row}>
      <Text variant="label" weight="medium" color="secondary" style={styles.text}>
        {label}
      </Text>
      <Text
        variant="rowTitle"
        weight={value.length > MAX_SEMIBOLD_LENGTH ? "regular" : "semibold"}
        style={styles.text}
      >
        {previousValue ? (
          <>
            <Text color="secondary" style={styles.previousValue}>
              {previousValue}
            </Text>{" "}
          </>
        ) : null}
        {value}
      </Text>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignContent: "center", justifyContent: "space-between", rowGap: 2 },
  text: { maxWidth: "100%" },
  previousValue: { textDecorationLine: "line-through" },
});
