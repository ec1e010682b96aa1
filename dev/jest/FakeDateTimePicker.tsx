import type { ReactNode } from "react";
import { TextInput } from "react-native";

import type { DateTimePickerProps } from "../../src/device";

/** `fireEvent.changeText(screen.getByLabelText("Date picker"), "2027-03-01")` confirms a value. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  if (!props.isVisible) {
    return null;
  }
  return (
    <TextInput
      accessibilityLabel={props.mode === "date" ? "Date picker" : "Time picker"}
      value={props.value}
      onChangeText={props.onConfirm}
      onBlur={props.onDismiss}
    />
  );
}
