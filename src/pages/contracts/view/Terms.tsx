import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ContractTerms } from "../../../api/generated/types.gen";
import { KeyValueRow, RowGroup, Text } from "../../../components";
import { i18n } from "../../../i18n";
import { spacing } from "../../../theme";
import { formatDate, formatMoney, formatNumber } from "../../../utils";

export interface TermsProps {
  terms: ContractTerms;
  /** The version to mark changes against. */
  baseline: ContractTerms | null;
}

const TERM_NAMES = [
  "employerName",
  "workerName",
  "startDate",
  "endDate",
  "hourlyRate",
  "weeklyHours",
  "duties",
] as const;

function formatTerms({
  employerName,
  workerName,
  currency,
  currencyDigits,
  fields,
}: ContractTerms): Record<(typeof TERM_NAMES)[number], string> {
  return {
    employerName,
    workerName,
    startDate: formatDate(fields.startDate),
    endDate: fields.endDate ? formatDate(fields.endDate) : i18n.t("contracts.terms.noEndDate"),
    hourlyRate: formatMoney(fields.hourlyRate, { currency, currencyDigits }),
    weeklyHours: formatNumber(fields.weeklyHours),
    duties: fields.duties,
  };
}

export function Terms({ terms, baseline }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const values = formatTerms(terms);
  const previousValues = baseline ? formatTerms(baseline) : values;

  return (
    <>
      {baseline && (
        <Text variant="meta" style={styles.note}>
          {t("contracts.terms.comparedWith", { version: baseline.version })}
        </Text>
      )}
      <RowGroup>
        {TERM_NAMES.map((name) => {
          const row = { label: t(`contracts.terms.${name}`), value: values[name] };
          const previousValue = previousValues[name];
          if (previousValue === row.value) return <KeyValueRow key={name} {...row} />;
          // A screen reader does not announce struck-through text.
          const label = t("contracts.terms.changedValue", { ...row, previousValue });
          return (
            <View key={name} accessible role="group" aria-label={label}>
              <KeyValueRow {...row} previousValue={previousValue} />
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
