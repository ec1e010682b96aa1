import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Chip, ChipGroup, Field, type Form, FormTextField } from "../../../components";
import { MAX_TEXT_LENGTH } from "../correctionText";
import type { CorrectionValues } from "./values";

const PRESETS_BY_TYPE = {
  edit: ["forgotStart", "forgotEnd", "noPhone"],
  add: ["forgotBoth", "noPhone", "notRecorded"],
  void: ["mistake", "duplicate"],
} as const;

export function ReasonCard({ form }: { form: Form<CorrectionValues> }): ReactNode {
  const { t } = useTranslation();
  const { type, reason } = form.values;
  const presets: string[] = PRESETS_BY_TYPE[type].map((key) =>
    t(`corrections.form.presets.${key}`),
  );

  /** A preset replaces another preset, and is appended to the user's own text. */
  function applyPreset(preset: string): void {
    const ownText = presets.includes(reason) ? "" : reason;
    void form.setFieldValue("reason", `${ownText.trim()} ${preset}`.trim());
  }

  return (
    <Card>
      <Field label={t("corrections.form.reason")}>
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              selected={preset === reason}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        multiline
        hideLabel
        form={form}
        name="reason"
        label={t("corrections.form.reason")}
        placeholder={t("corrections.form.reasonPlaceholder")}
        characterLimit={MAX_TEXT_LENGTH}
      />
    </Card>
  );
}
