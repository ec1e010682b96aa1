import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { joinWorkplace } from "../../api/generated/sdk.gen";
import {
  Card,
  CodeField,
  FormError,
  Header,
  Screen,
  showToast,
  SubmitButton,
  Text,
  useForm,
} from "../../components";
import { createCodeSchema } from "../auth/schemas";
import { useEnterWorkplace } from "./useEnterWorkplace";

export function JoinWorkplaceScreen(): ReactNode {
  const { t } = useTranslation();
  const enterWorkplace = useEnterWorkplace();

  const form = useForm({
    initialValues: { inviteCode: "" },
    validationSchema: object({ inviteCode: createCodeSchema(t("workplaces.join.codeIncomplete")) }),
    async onSubmit(body) {
      const { data: membership } = await joinWorkplace({ body });
      enterWorkplace(membership);
      showToast({ title: t("workplaces.join.joined", { name: membership.workplace.name }) });
    },
  });

  return (
    <Screen header={<Header title={t("workplaces.join.title")} />}>
      <Card gap="lg">
        <Text color="secondary">{t("workplaces.join.message")}</Text>
        <CodeField
          characterSet="alphanumeric"
          label={t("workplaces.join.label")}
          value={form.values.inviteCode}
          error={form.getFieldError("inviteCode")}
          onChange={(code) => void form.setFieldValue("inviteCode", code)}
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
        <SubmitButton form={form} label={t("workplaces.join.submit")} />
      </Card>
    </Screen>
  );
}
