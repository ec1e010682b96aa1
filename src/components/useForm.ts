import { getIn, useFormik, type FormikHelpers, type FormikProps, type FormikValues } from "formik";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { Schema } from "yup";

import { ApiError } from "../api/ApiError";
import { getErrorMessage, getFieldErrors } from "../api/errors";
import { playHaptic } from "./haptics";

interface FormOptions<Values> {
  initialValues: Values;
  /** A yup schema whose messages are the user's text. */
  validationSchema?: Schema;
  /** A rejection is shown under the fields that it names, or else by `FormError`. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
  /** Maps a request field to the form field that shows its error, where their names differ. */
  serverFieldNames?: Record<string, keyof Values & string>;
}

export interface Form<Values> extends FormikProps<Values> {
  /** Validates and submits, unless a submission is in progress. */
  submit: () => void;
  /** The text of a failed submission that belongs to no field. */
  submitError: string | null;
  /** Whether the failed submission may succeed unchanged: the server was unreachable or failed. */
  canRetry: boolean;
  /** The error to show under the field `name`, which can be a path such as "terms.0". */
  getFieldError: (name: string) => string | undefined;
  /** Focuses the `FormTextField` of `name`, as from the previous field's `onSubmitEditing`. */
  focusField: (name: string) => void;
  registerInput: (name: string, input: TextInput | null) => void;
}

interface SubmitFailure {
  message: string | null;
  canRetry: boolean;
  /** A server error is shown until its field no longer has the refused value. */
  fields: Record<string, { message: string; refusedValue: unknown }>;
}

const NO_FAILURE: SubmitFailure = { message: null, canRetry: false, fields: {} };

/** Formik with the app's handling of server errors. Input survives a failed submission. */
export function useForm<Values extends FormikValues>({
  onSubmit,
  serverFieldNames = {},
  ...config
}: FormOptions<Values>): Form<Values> {
  const [failure, setFailure] = useState(NO_FAILURE);
  const isSubmitPending = useRef(false);
  const [inputs] = useState(() => new Map<string, TextInput>());

  function createFailure(error: unknown, values: Values): SubmitFailure {
    const fields: SubmitFailure["fields"] = {};
    for (const [serverName, message] of Object.entries(getFieldErrors(error))) {
      const name = serverFieldNames[serverName] ?? serverName;
      const refusedValue: unknown = getIn(values, name);
      if (refusedValue !== undefined) fields[name] = { message, refusedValue };
    }
    return {
      fields,
      message: Object.keys(fields).length > 0 ? null : getErrorMessage(error),
      canRetry:
        error instanceof ApiError && (error.kind !== "server" || (error.status ?? 0) >= 500),
    };
  }

  const formik = useFormik<Values>({
    ...config,
    onSubmit: async (values, helpers) => {
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        playHaptic("error");
        setFailure(createFailure(error, values));
      }
    },
  });

  function registerInput(name: string, input: TextInput | null): void {
    if (input) inputs.set(name, input);
    else inputs.delete(name);
  }

  function focusField(name: string): void {
    inputs.get(name)?.focus();
  }

  /** Focusing scrolls the field and its error into view. */
  async function focusFirstInvalidField(): Promise<void> {
    const errors = await formik.validateForm();
    const name = [...inputs.keys()].find((inputName) => getIn(errors, inputName));
    if (name) focusField(name);
  }

  function submit(): void {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setFailure(NO_FAILURE);
    void focusFirstInvalidField();
    void formik.submitForm().finally(() => {
      isSubmitPending.current = false;
    });
  }

  function getFieldError(name: string): string | undefined {
    const { value, error, touched } = formik.getFieldMeta(name);
    if (typeof error === "string" && (touched || formik.submitCount > 0)) return error;
    const serverError = failure.fields[name];
    return serverError?.refusedValue === value ? serverError?.message : undefined;
  }

  return {
    ...formik,
    submit,
    submitError: failure.message,
    canRetry: failure.canRetry,
    getFieldError,
    focusField,
    registerInput,
  };
}
