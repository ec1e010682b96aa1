import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Shop } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { updateWorkplaceSettingsMutation } from "../../../api/generated/@tanstack/react-query.gen";
import {
  Card,
  FormDateTimeField,
  FormError,
  FormSelectField,
  FormTextField,
  Header,
  Screen,
  SectionTitle,
  showToast,
  SubmitButton,
  Text,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { RegionSettings } from "./RegionSettings";
import {
  createSettingsSchema,
  createSettingsValues,
  formatWeekStartDay,
  getChangedSettings,
} from "./settingsForm";

export function WorkplaceSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workplace } = useMembership();
  const [initialValues] = useState(() => createSettingsValues(workplace));
  const saving = useMutation({
    ...updateWorkplaceSettingsMutation(),
    meta: { invalidateTags: ["me", "memberships", "attendance", "payroll"] },
  });
  const form = useForm({
    initialValues,
    validationSchema: createSettingsSchema(),
    serverFieldNames: { overtimeThresholdMinutes: "overtimeHours" },
    async onSubmit(values) {
      await saving.mutateAsync({
        query: { workplaceId: workplace.id },
        body: getChangedSettings(values, initialValues),
      });
      showToast({ title: t("team.settings.saved") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChanges(form.dirty);
  const weekdayOptions = Array.from({ length: 7 }, (_, day) => ({
    value: String(day),
    label: formatWeekStartDay(day),
  }));

  return (
    <Screen
      header={<Header title={t("team.settings.title")} status={workplace.name} />}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={t("team.settings.submit")} />
        </>
      }
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          label={t("team.settings.labels.name")}
          icon={Shop}
          autoCapitalize="words"
        />
        <RegionSettings form={form} />
      </Card>
      <SectionTitle title={t("team.settings.payroll")} />
      <Card gap="lg">
        <Text variant="meta">{t("team.settings.payrollHint")}</Text>
        {(["nightStart", "nightEnd"] as const).map((name) => (
          <FormDateTimeField
            key={name}
            form={form}
            name={name}
            mode="time"
            label={t(`team.settings.labels.${name}`)}
          />
        ))}
        <FormTextField
          form={form}
          name="overtimeHours"
          label={t("team.settings.labels.overtimeThresholdMinutes")}
          suffix={t("team.settings.hoursSuffix")}
          inputMode="decimal"
        />
        <FormSelectField
          form={form}
          name="weekStartDay"
          label={t("team.settings.labels.weekStartDay")}
          options={weekdayOptions}
        />
      </Card>
      <SectionTitle title={t("team.settings.records")} />
      <Card>
        <FormTextField
          form={form}
          name="retentionDays"
          label={t("team.settings.labels.retentionDays")}
          suffix={t("team.settings.daysSuffix")}
          hint={t("team.settings.retentionHint")}
          inputMode="numeric"
        />
      </Card>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
