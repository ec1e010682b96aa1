import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { object } from "yup";

import { setRateMutation } from "../../../api/generated/@tanstack/react-query.gen";
import {
  Avatar,
  Banner,
  Card,
  ConfirmSheet,
  FormDateTimeField,
  FormError,
  FormTextField,
  Header,
  ListRow,
  Screen,
  showToast,
  SubmitButton,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { useToday } from "../../../services/taps/useClock";
import {
  createMoneySchema,
  formatDate,
  formatMoney,
  getCurrencySymbol,
  parseMoney,
} from "../../../utils";
import { RATE_TAGS, useMemberQuery, useRatesQuery } from "../queries";
import { describeRateOverlap } from "./describeRateOverlap";

export function RateFormScreen({ route }: StaticScreenProps<{ membershipId: string }>): ReactNode {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownId, workplace } = useMembership();
  const { data: member } = useMemberQuery(membershipId);
  const { data: rates = [] } = useRatesQuery(membershipId);
  const today = useToday();
  const [initialValues] = useState({ hourlyRate: "", effectiveDate: today });
  const [isConfirming, setIsConfirming] = useState(false);
  const saving = useMutation({ ...setRateMutation(), meta: { invalidateTags: RATE_TAGS } });

  const form = useForm({
    initialValues,
    validationSchema: object({ hourlyRate: createMoneySchema(workplace) }),
    async onSubmit({ hourlyRate, effectiveDate }) {
      if (effectiveDate < today && !isConfirming) {
        Keyboard.dismiss();
        return setIsConfirming(true);
      }
      setIsConfirming(false);
      await saving.mutateAsync({
        path: { membershipId },
        body: {
          hourlyRate: parseMoney(hourlyRate, workplace) ?? 0,
          // The server decides what today is, so that a wrong phone clock cannot backdate.
          effectiveDate: effectiveDate === today ? null : effectiveDate,
        },
      });
      showToast({ title: t("team.rates.form.saved") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChanges(form.dirty);
  const currentRate = member?.hourlyRate;
  const overlapNotice = describeRateOverlap(rates, form.values.effectiveDate, workplace);

  return (
    <Screen
      header={<Header title={t("team.rates.title")} />}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={t("team.rates.form.submit")} />
        </>
      }
    >
      {member && (
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={
            currentRate
              ? t("team.rates.form.currentHint", { amount: formatMoney(currentRate, workplace) })
              : t("team.rates.notSet")
          }
        />
      )}
      <Card gap="lg">
        <FormTextField
          form={form}
          name="hourlyRate"
          label={t("team.rates.form.amount")}
          prefix={getCurrencySymbol(workplace)}
          suffix={t("team.rates.form.suffix")}
          inputMode={workplace.currencyDigits > 0 ? "decimal" : "numeric"}
          autoFocus
        />
        <FormDateTimeField
          form={form}
          name="effectiveDate"
          mode="date"
          label={t("team.rates.form.effectiveDate")}
          hint={t(currentRate ? "team.rates.form.dateHint" : "team.rates.form.firstRateHint")}
        />
      </Card>
      {overlapNotice && <Banner message={overlapNotice} />}
      {membershipId === ownId && <Banner tone="info" message={t("team.rates.form.selfNotice")} />}
      <ConfirmSheet
        visible={isConfirming}
        title={t("team.rates.backdate.title")}
        message={t("team.rates.backdate.message", {
          date: formatDate(form.values.effectiveDate),
          amount: formatMoney(parseMoney(form.values.hourlyRate, workplace) ?? 0, workplace),
        })}
        confirmLabel={t("team.rates.backdate.confirm")}
        onConfirm={form.submit}
        onClose={() => setIsConfirming(false)}
      >
        {overlapNotice && <Banner message={overlapNotice} />}
      </ConfirmSheet>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
