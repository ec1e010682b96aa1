import { object } from "yup";

import type { DocumentIcon, DocumentTypeInput } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import { createIntegerSchema, createTextSchema, parseInteger } from "../../../utils";

export type Rule = Required<DocumentTypeInput>;

export interface RuleValues {
  name: string;
  icon: DocumentIcon;
  renewalDays: string;
  reminderLeadDays: string;
}

export const BLANK_RULE: Rule = {
  name: "",
  icon: "general",
  renewalDays: null,
  reminderLeadDays: 14,
};

export const ruleSchema = object({
  name: createTextSchema({
    maxLength: 60,
    requiredMessage: () => i18n.t("documents.ruleForm.nameRequired"),
  }),
  renewalDays: createIntegerSchema({ min: 1, max: 3650 }),
  reminderLeadDays: createIntegerSchema({
    min: 0,
    max: 365,
    requiredMessage: () => i18n.t("documents.ruleForm.leadRequired"),
  }),
});

export function listSuggestedRules(): Rule[] {
  const rules = [
    { icon: "identity" },
    { icon: "permit", reminderLeadDays: 60 },
    { icon: "health", renewalDays: 365, reminderLeadDays: 30 },
    { icon: "bank" },
  ] as const;
  return rules.map((rule) => ({
    ...BLANK_RULE,
    ...rule,
    name: i18n.t(`documents.rules.suggestions.${rule.icon}`),
  }));
}

export function formatRuleValues({ name, icon, renewalDays, reminderLeadDays }: Rule): RuleValues {
  return {
    name,
    icon,
    renewalDays: String(renewalDays ?? ""),
    reminderLeadDays: String(reminderLeadDays),
  };
}

export function parseRuleValues({ name, icon, renewalDays, reminderLeadDays }: RuleValues): Rule {
  return {
    name,
    icon,
    renewalDays: parseInteger(renewalDays),
    reminderLeadDays: parseInteger(reminderLeadDays) ?? 0,
  };
}
