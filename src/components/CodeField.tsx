import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { COMPACT_MAX_FONT_SCALE, spacing } from "../theme";
import { Field, type FieldProps, useFieldStyles } from "./Field";
import { Text } from "./Text";

export const CODE_LENGTH = 6;

const CHARACTER_SETS = {
  digits: {
    excludedPattern: /\D/g,
    inputProps: { keyboardType: "number-pad", autoComplete: "one-time-code" },
  },
  alphanumeric: {
    excludedPattern: /[^A-Z0-9]/g,
    inputProps: {
      keyboardType: Platform.select({ ios: "ascii-capable", android: "visible-password" }),
      autoCapitalize: "characters",
      autoComplete: "off",
    },
  },
} as const satisfies Record<string, { excludedPattern: RegExp; inputProps: TextInputProps }>;

interface CodeFieldProps extends FieldProps, Pick<TextInputProps, "onSubmitEditing"> {
  characterSet: keyof typeof CHARACTER_SETS;
  value: string;
  /** Receives the code in upper case, without spaces or hyphens. */
  onChange: (code: string) => void;
}

/** One cell per character. A single invisible input covers them, so paste and autofill work. */
export function CodeField({
  characterSet,
  value,
  onChange,
  onSubmitEditing,
  ...fieldProps
}: CodeFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { excludedPattern, inputProps } = CHARACTER_SETS[characterSet];
  const caretIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const code = text.normalize("NFKC").toUpperCase().replace(excludedPattern, "");
    onChange(code.slice(0, CODE_LENGTH));
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                isFocused && index === caretIndex && fieldStyles.focused,
                Boolean(fieldProps.error) && fieldStyles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={fieldProps.label}
          accessibilityHint={fieldProps.error}
          autoFocus
          autoCorrect={false}
          caretHidden
          value={value}
          onChangeText={handleChangeText}
          onSubmitEditing={onSubmitEditing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: spacing.sm - 2 },
  cell: {
    flex: 1,
    minHeight: 58,
    justifyContent: "center",
    paddingHorizontal: 0,
    borderRadius: 14,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: "transparent", outlineWidth: 0 },
});
