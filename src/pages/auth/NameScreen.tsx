import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, FormError, Header, Screen, SubmitButton } from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";
import { NameField, useNameForm } from "./NameForm";
import { SignOutLink } from "./SignOutLink";

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const form = useNameForm();

  return (
    <Screen
      header={<Header title={t("auth.name.title")} status={t("auth.name.status", { email })} />}
    >
      <Card gap="lg">
        <NameField form={form} autoFocus />
        <FormError form={form} />
        <SubmitButton form={form} label={t("common.continue")} />
      </Card>
      <SignOutLink />
    </Screen>
  );
}
