import type { ReactNode } from "react";

import type { DateTimePickerProps } from "../../src/device";
import { PickerSheet } from "../../src/device/PickerSheet";
import { fonts, radii, sizes, spacing, useTheme } from "../../src/theme";

/** The browser's date and time inputs already exchange `YYYY-MM-DD` and `HH:mm`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <PickerSheet
      {...props}
      renderControl={({ selection, onSelect }) => (
        <input
          type={props.mode}
          aria-label={props.title}
          required
          defaultValue={selection}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={({ currentTarget }) => {
            if (currentTarget.checkValidity()) onSelect(currentTarget.value);
          }}
          onKeyUp={({ key, currentTarget }) => {
            if (key === "Enter" && currentTarget.reportValidity()) props.onConfirm(selection);
          }}
          style={{
            height: sizes.control,
            padding: `0 ${spacing.lg}px`,
            border: 0,
            borderRadius: radii.control,
            outlineColor: colors.primary,
            background: colors.input,
            color: colors.text,
            colorScheme: scheme,
            fontFamily: fonts.semibold,
            fontSize: 18,
          }}
        />
      )}
    />
  );
}
