import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  FormDateTimeField,
  FormTextField,
  SectionTitle,
  type Form,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { getCurrencySymbol } from "../../../utils";
import { MAX_DUTIES_LENGTH } from "../limits";
import type { ContractValues } from "./values";

export interface EditorSectionProps {
  form: Form<ContractValues>;
}

export function TermFields({ form }: EditorSectionProps): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  return (
    <>
      <SectionTitle title={t("contracts.editor.terms")} />
      <Card gap="lg">
        <FormDateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t("contracts.editor.startDate")}
          hint={t("contracts.editor.startDateHint")}
        />
        <FormDateTimeField
          form={form}
          name="endDate"
          mode="date"
          label={t("contracts.editor.endDate")}
          placeholder={t("contracts.terms.noEndDate")}
          minimumDate={form.values.startDate}
          defaultValue={form.values.startDate}
          onClear={() => void form.setFieldValue("endDate", "")}
        />
        <FormTextField
          form={form}
          name="hourlyRate"
          label={t("contracts.terms.hourlyRate")}
          prefix={getCurrencySymbol(workplace)}
          inputMode="decimal"
        />
        <FormTextField
          form={form}
          name="weeklyHours"
          label={t("contracts.terms.weeklyHours")}
          inputMode="decimal"
        />
        <FormTextField
          form={form}
          name="duties"
          multiline
          label={t("contracts.terms.duties")}
          placeholder={t("contracts.editor.dutiesPlaceholder")}
          characterLimit={MAX_DUTIES_LENGTH}
        />
      </Card>
    </>
  );
}

export function PartyFields({ form }: EditorSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("contracts.editor.parties")} />
      <Card gap="lg">
        {(["employerName", "workerName"] as const).map((name) => (
          <FormTextField
            key={name}
            form={form}
            name={name}
            label={t(`contracts.terms.${name}`)}
            autoCapitalize="words"
          />
        ))}
      </Card>
    </>
  );
}
