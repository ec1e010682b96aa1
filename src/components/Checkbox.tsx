import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, sizes, spacing, useTheme } from "../theme";
import { CheckMark } from "./CheckMark";
import { FieldError } from "./Field";
import { playHaptic } from "./haptics";
import { Pressable } from "./Pressable";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, error, disabled }: CheckboxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Pressable
        role="checkbox"
        aria-checked={checked}
        disabled={disabled}
        feedback="opacity"
        onPress={() => {
          playHaptic("selection");
          onChange(!checked);
        }}
        style={styles.row}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, checked && styles.checked]}>
          {checked && <CheckMark size={16} color={colors.onPrimary} />}
        </View>
        <Text variant="meta" style={styles.label}>
          {label}
        </Text>
      </Pressable>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.controlOutline,
    borderRadius: 7,
  },
  invalid: { borderColor: tones.danger.text },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
