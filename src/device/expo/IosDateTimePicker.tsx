import NativeDateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../theme";
import { getLocale } from "../../utils";
import type { DateTimePickerProps } from "../interfaces/dateTimePicker";
import { PickerSheet } from "../PickerSheet";
import { createNativeValueProps, formatNativeValue } from "./pickerValues";

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const { colors, scheme } = useTheme();
  return (
    <PickerSheet
      {...props}
      renderControl={({ selection, onSelect }) => (
        <NativeDateTimePicker
          {...createNativeValueProps({ ...props, value: selection })}
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          // The calendar follows the app's language. A locale would override the 24-hour setting.
          locale={mode === "date" ? getLocale() : undefined}
          accentColor={colors.primary}
          themeVariant={scheme}
          style={styles.picker}
          onValueChange={(_event, date) => onSelect(formatNativeValue(mode, date))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
