import { ArrowDown2, CloseCircle, type Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../theme";
import { Field, useFieldStyles, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

export interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: Icon;
  /** Opens an `OptionSheet` or a date picker. */
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
  disabled?: boolean;
}

export function SelectField({
  value,
  placeholder,
  icon: FieldIcon,
  onPress,
  onClear,
  disabled,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && Boolean(value) && !disabled;
  return (
    <Field {...fieldProps}>
      <View style={styles.container}>
        <Pressable
          aria-label={value ? t("common.labelWithValue", { label, value }) : label}
          disabled={disabled}
          feedback="opacity"
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[
            fieldStyles.box,
            Boolean(error) && fieldStyles.invalid,
            disabled && fieldStyles.disabled,
            isClearable && styles.clearableBox,
          ]}
        >
          {FieldIcon && <FieldIcon size={21} color={colors.textSecondary} />}
          <Text variant="menu" style={[styles.value, !value && { color: colors.placeholder }]}>
            {value || placeholder}
          </Text>
          {!isClearable && !disabled && <ArrowDown2 size={16} color={colors.textSecondary} />}
        </Pressable>
        {isClearable && (
          <IconButton
            variant="plain"
            color="secondary"
            icon={CloseCircle}
            label={t("common.removeItem", { label })}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  value: { flex: 1, paddingVertical: spacing.sm },
  clearableBox: { paddingRight: 44 },
  clearButton: { position: "absolute", right: spacing.xs },
});
