import type { ReactNode } from "react";
import { Animated, View } from "react-native";

import { createStyles, radii, useAnimatedTransition } from "../theme";
import { playHaptic } from "./haptics";
import { MenuRow, type MenuLabelProps } from "./MenuRow";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 140;

interface SwitchRowProps extends MenuLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** An on/off setting. The whole row is the switch, since a bare one is under 44 points high. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => {
        playHaptic("selection");
        onChange(!value);
      }}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const translateX = useAnimatedTransition(isOn ? THUMB_TRAVEL : 0, SLIDE_DURATION_MS);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.controlOutline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
  },
}));
