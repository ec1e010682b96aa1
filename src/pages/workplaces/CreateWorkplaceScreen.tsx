import { getCalendars, getLocales } from "expo-localization";
import { Shop } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import { createWorkplace } from "../../api/generated/sdk.gen";
import type { WorkplaceCreation } from "../../api/generated/types.gen";
import {
  Banner,
  Card,
  FormError,
  FormTextField,
  Header,
  Screen,
  showToast,
  SubmitButton,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../components";
import { useIdempotencyKey } from "../../hooks/useIdempotencyKey";
import { createNameSchema } from "../auth/schemas";
import { RegionFields } from "./RegionFields";
import { useEnterWorkplace } from "./useEnterWorkplace";

function createInitialValues(): WorkplaceCreation {
  return {
    name: "",
    timeZone: getCalendars()[0].timeZone ?? "",
    currency: getLocales()[0].currencyCode ?? "",
  };
}

export function CreateWorkplaceScreen(): ReactNode {
  const { t } = useTranslation();
  const enterWorkplace = useEnterWorkplace();
  const addIdempotencyKey = useIdempotencyKey();
  const [initialValues] = useState(createInitialValues);

  const form = useForm({
    initialValues,
    validationSchema: object({
      name: createNameSchema(t("workplaces.create.nameRequired")),
      timeZone: string().required(t("workplaces.create.timeZoneRequired")),
      currency: string().required(t("workplaces.create.currencyRequired")),
    }),
    async onSubmit(values) {
      const { data: membership } = await createWorkplace({ body: addIdempotencyKey(values) });
      guard.allowLeaving();
      enterWorkplace(membership);
      showToast({ title: t("workplaces.create.created", { name: membership.workplace.name }) });
    },
  });
  const guard = useUnsavedChanges(form.dirty);

  const footer = (
    <>
      <FormError form={form} />
      <SubmitButton form={form} label={t("workplaces.create.submit")} />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t("workplaces.create.title")} status={t("workplaces.create.status")} />
      }
      footer={footer}
    >
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          label={t("workplaces.create.name")}
          placeholder={t("workplaces.create.namePlaceholder")}
          icon={Shop}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <RegionFields form={form} />
      </Card>
      <Banner tone="info" message={t("workplaces.create.fixedNotice")} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
