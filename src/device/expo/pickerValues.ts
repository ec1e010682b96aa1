import type { BaseProps } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { DateTimePickerMode, DateTimePickerProps } from "../interfaces/dateTimePicker";

// The native pickers exchange instants, while the app exchanges wall-clock strings. A time is
// picked in GMT, where every time of day exists. A date is picked at the phone's local noon,
// because Android draws the minimum and maximum dates in the phone's zone whatever zone it is given.

type NativeValueProps = Pick<BaseProps, "value" | "minimumDate" | "maximumDate" | "timeZoneName">;

function parseLocalNoon(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function createNativeValueProps({
  mode,
  value,
  minimumDate,
  maximumDate,
}: Pick<DateTimePickerProps, "mode" | "value" | "minimumDate" | "maximumDate">): NativeValueProps {
  if (mode === "time") {
    return { value: parseISO(`2020-01-01T${value}Z`), timeZoneName: "GMT" };
  }
  return {
    value: parseLocalNoon(value),
    minimumDate: minimumDate ? parseLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? parseLocalNoon(maximumDate) : undefined,
  };
}

export function formatNativeValue(mode: DateTimePickerMode, instant: Date): string {
  return mode === "time"
    ? instant.toISOString().slice(11, 16)
    : formatISO(instant, { representation: "date" });
}
