import { ArrowRight2 } from "iconsax-react-nativejs";
import { useContext, type ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radii, sizes, spacing, useTheme } from "../theme";
import { Pressable, type PressableProps } from "./Pressable";
import { RowGroupContext } from "./RowGroup";

export type RowContainerProps = Pick<
  PressableProps,
  | "accessible"
  | "children"
  | "style"
  | "role"
  | "disabled"
  | "onLongPress"
  | "aria-label"
  | "aria-checked"
  | "aria-busy"
  | "testID"
> & { onPress?: () => void };

/** The layout of every row: its own card, or a bare row when it is inside a `RowGroup`. */
export function RowContainer({ onPress, style, ...props }: RowContainerProps): ReactNode {
  const styles = useStyles();
  const isGrouped = useContext(RowGroupContext);
  const rowStyle = [
    styles.row,
    !isGrouped && styles.card,
    props.disabled && styles.disabled,
    style,
  ];

  if (!onPress) {
    const { accessible, children, testID } = props;
    return (
      <View accessible={accessible} testID={testID} style={rowStyle}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      feedback={isGrouped ? "opacity" : "scale"}
      onPress={() => onPress()}
      style={rowStyle}
      {...props}
    />
  );
}

/** The mark of a row that opens another screen. */
export function Chevron(): ReactNode {
  return <ArrowRight2 size={16} color={useTheme().colors.textSecondary} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 11,
  },
  card: {
    paddingHorizontal: spacing.listItem,
    paddingVertical: spacing.listItem,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.45 },
}));
