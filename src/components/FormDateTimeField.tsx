import { Calendar, Clock } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";

import { useDevice, type DateTimePickerProps } from "../device";
import { formatClockTime, formatDate } from "../utils";
import { SelectField, type SelectFieldProps } from "./SelectField";
import type { Form } from "./useForm";

interface FormDateTimeFieldProps<Values>
  extends
    Omit<SelectFieldProps, "value" | "onPress">,
    Pick<DateTimePickerProps, "mode" | "minimumDate" | "maximumDate"> {
  form: Form<Values>;
  name: keyof Values & string;
  /** The picker's selection while the field is empty. */
  defaultValue?: string;
  /** Replaces setting the field, for a choice that changes other fields too. */
  onChange?: (value: string) => void;
}

/** A date ("2027-01-13") or a time ("09:10") that is chosen in the system's picker. */
export function FormDateTimeField<Values>({
  form,
  name,
  mode,
  minimumDate,
  maximumDate,
  defaultValue = "",
  onChange = (value) => void form.setFieldValue(name, value),
  ...props
}: FormDateTimeFieldProps<Values>): ReactNode {
  const { DateTimePicker } = useDevice();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { value } = form.getFieldMeta<string | null>(name);
  return (
    <>
      <SelectField
        icon={mode === "date" ? Calendar : Clock}
        value={value && (mode === "date" ? formatDate(value) : formatClockTime(value))}
        error={form.getFieldError(name)}
        onPress={() => setIsPickerVisible(true)}
        {...props}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        title={props.label}
        value={value || defaultValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={(nextValue) => {
          setIsPickerVisible(false);
          onChange(nextValue);
        }}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
