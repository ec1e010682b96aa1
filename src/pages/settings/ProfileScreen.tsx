import { useNavigation } from "@react-navigation/native";
import { Sms } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  FormError,
  Header,
  ListRow,
  Screen,
  showToast,
  SubmitButton,
  UnsavedChangesSheet,
  useUnsavedChanges,
} from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";
import { NameField, useNameForm } from "../auth/NameForm";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useCurrentUser();

  const form = useNameForm({
    onSaved() {
      showToast({ title: t("settings.profile.saved") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChanges(form.dirty);

  return (
    <Screen header={<Header title={t("settings.profile.title")} />}>
      <ListRow icon={Sms} title={email} subtitle={t("settings.profile.emailHint")} />
      <Card gap="lg">
        <NameField form={form} />
        <FormError form={form} />
        <SubmitButton form={form} label={t("common.save")} />
      </Card>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
