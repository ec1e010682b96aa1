import type { PropsWithChildren, ReactNode } from "react";

import { createStyles, radii, sizes, spacing } from "../theme";
import { AlertText } from "./AlertText";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** Help text under the control. `error` replaces it. */
  hint?: string;
  error?: string;
}

interface FieldLayoutProps extends FieldProps, PropsWithChildren {
  counter?: { count: number; limit: number };
}

/** The label above a form control, and its hint, error and counter beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  children,
}: FieldLayoutProps): ReactNode {
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Text variant="meta" weight="semibold">
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          <Stack fill>
            {error ? <FieldError message={error} /> : null}
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
          </Stack>
          {counter && (
            <Text
              variant="caption"
              tabular
              color={counter.count > counter.limit ? "danger" : "secondary"}
            >
              {`${counter.count}/${counter.limit}`}
            </Text>
          )}
        </Row>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <AlertText variant="meta" color="danger">
      {message}
    </AlertText>
  );
}

/** The box that text and select fields share. */
export const useFieldStyles = createStyles(({ colors, tones }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  surface: { backgroundColor: colors.surface },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: tones.danger.text },
  disabled: { opacity: 0.6 },
}));
