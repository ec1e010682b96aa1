import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radii } from "../theme";

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ value, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  bar: { height: "100%", borderRadius: radii.full, backgroundColor: colors.progress },
}));
