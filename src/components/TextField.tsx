import { Eye, EyeSlash, type Icon } from "iconsax-react-nativejs";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import { createStyles, sizes, spacing, typography, useTheme } from "../theme";
import { countCodePoints } from "../utils/text";
import { Field, useFieldStyles, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: Icon;
  /** A unit before the text, such as a currency symbol. */
  prefix?: string;
  /** A unit after the text, such as "days". */
  suffix?: string;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  /** Shows a counter of code points. Longer text is kept, for validation to report. */
  characterLimit?: number;
  /** `surface` is for a field placed directly on the page, outside a card. */
  variant?: "input" | "surface";
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon: FieldIcon,
  prefix,
  suffix,
  trailing,
  characterLimit,
  variant = "input",
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const counter = characterLimit
    ? { count: countCodePoints(inputProps.value ?? ""), limit: characterLimit }
    : undefined;
  const trailingControl = secureTextEntry ? (
    <IconButton
      variant="plain"
      color="secondary"
      icon={isRevealed ? EyeSlash : Eye}
      label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailing
  );

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} counter={counter}>
      <View
        style={[
          fieldStyles.box,
          variant === "surface" && fieldStyles.surface,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {FieldIcon && <FieldIcon size={21} color={colors.textSecondary} />}
        <Unit text={prefix} />
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.progress}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        <Unit text={suffix} />
        {trailingControl ? <View style={styles.trailing}>{trailingControl}</View> : null}
      </View>
    </Field>
  );
}

function Unit({ text }: { text: string | undefined }): ReactNode {
  return text ? (
    <Text variant="menu" color="secondary">
      {text}
    </Text>
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    padding: 0,
    // No lineHeight: on iOS it shifts the text of a single-line input off center.
    fontFamily: typography.menu.fontFamily,
    fontSize: typography.menu.fontSize,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.menu.lineHeight,
    textAlignVertical: "top",
  },
  trailing: { marginRight: -10, marginLeft: -spacing.sm },
}));
