import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "../interfaces/dateTimePicker";
import { createNativeValueProps, formatNativeValue } from "./pickerValues";

/**
 * Opens the system dialog imperatively. The library's component would reopen it, and lose the
 * user's selection, whenever the parent renders with new callbacks.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { isVisible, mode } = props;
  const getNativeValueProps = useEffectEvent(() => createNativeValueProps(props));
  const confirm = useEffectEvent((date: Date) => props.onConfirm(formatNativeValue(mode, date)));
  const dismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    DateTimePickerAndroid.open({
      ...getNativeValueProps(),
      mode,
      onValueChange: (_event, date) => confirm(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isVisible, mode]);

  return null;
}
