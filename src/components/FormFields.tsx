import { Warning2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { Button, type ButtonProps } from "./Button";
import { OptionSheet, type Option } from "./OptionSheet";
import { SelectField, type SelectFieldProps } from "./SelectField";
import { TextField, type TextFieldProps } from "./TextField";
import type { Form } from "./useForm";

interface FormFieldProps<Values> {
  form: Form<Values>;
  /** A key of the form's values, or the path of an item of a list such as "terms.0". */
  name: (keyof Values & string) | `${keyof Values & string}.${string}`;
}

export function FormTextField<Values>({
  form,
  name,
  onBlur,
  ...props
}: FormFieldProps<Values> & Omit<TextFieldProps, "value">): ReactNode {
  const { value } = form.getFieldMeta<string>(name);
  return (
    <TextField
      ref={(input) => form.registerInput(name, input)}
      value={value}
      error={form.getFieldError(name)}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={(event) => {
        // An empty field is reported on submit only, so that leaving it shifts no layout.
        if (value) void form.setFieldTouched(name, true, false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

interface FormSelectFieldProps<Values>
  extends FormFieldProps<Values>, Omit<SelectFieldProps, "value" | "onPress"> {
  options: readonly Option<string>[];
  searchable?: boolean;
}

/** A select field that opens its own `OptionSheet`. */
export function FormSelectField<Values>({
  form,
  name,
  options,
  searchable,
  ...props
}: FormSelectFieldProps<Values>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { value } = form.getFieldMeta<string | null>(name);
  return (
    <>
      <SelectField
        value={options.find((option) => option.value === value)?.label ?? value}
        error={form.getFieldError(name)}
        onPress={() => setIsSheetVisible(true)}
        {...props}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={props.label}
        options={options}
        searchable={searchable}
        value={value}
        onSelect={(nextValue) => void form.setFieldValue(name, nextValue)}
      />
    </>
  );
}

/** The reason of a failed submission, when no field shows it. Put it above the `SubmitButton`. */
export function FormError<Values>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  if (!form.submitError) return null;
  const action = form.canRetry ? { label: t("common.retry"), onPress: form.submit } : undefined;
  return <Banner tone="danger" icon={Warning2} message={form.submitError} action={action} />;
}

export function SubmitButton<Values>({
  form,
  ...props
}: { form: Form<Values> } & Omit<ButtonProps, "onPress">): ReactNode {
  return <Button busy={form.isSubmitting} onPress={form.submit} {...props} />;
}
