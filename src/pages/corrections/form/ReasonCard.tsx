import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Chip, ChipGroup, type Form, FormTextField } from "../../../components";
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
  // A preset replaces the reason, so none is offered over the user's own text.
  const hasOwnText = reason.trim() !== "" && !presets.includes(reason);
  return (
    <Card gap="sm">
      <FormTextField
        multiline
        form={form}
        name="reason"
        label={t("corrections.form.reason")}
        placeholder={t("corrections.form.reasonPlaceholder")}
        characterLimit={MAX_TEXT_LENGTH}
      />
      {!hasOwnText && (
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              selected={preset === reason}
              onPress={() => void form.setFieldValue("reason", preset)}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
