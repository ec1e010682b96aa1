import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { createInquiryMutation } from "../../api/generated/@tanstack/react-query.gen";
import type { InquiryCategory } from "../../api/generated/types.gen";
import {
  Card,
  Chip,
  ChipGroup,
  Field,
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
import { createTextSchema } from "../../utils";

const CATEGORIES: InquiryCategory[] = ["bug", "account", "other"];
const MAX_BODY_LENGTH = 4000;

export function InquiryFormScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addIdempotencyKey = useIdempotencyKey();
  const creation = useMutation({
    ...createInquiryMutation(),
    meta: { invalidateTags: ["support"] },
  });
  const form = useForm<{ category: InquiryCategory; body: string }>({
    initialValues: { category: "bug", body: "" },
    validationSchema: object({
      body: createTextSchema({
        maxLength: MAX_BODY_LENGTH,
        requiredMessage: t("support.form.bodyRequired"),
      }),
    }),
    async onSubmit(values) {
      await creation.mutateAsync({ body: addIdempotencyKey(values) });
      showToast({ type: "success", title: t("support.form.sent") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChanges(form.values.body !== "");

  return (
    <Screen
      header={<Header title={t("support.write")} status={t("support.form.status")} />}
      footer={<SubmitButton form={form} label={t("support.form.send")} />}
    >
      <Card gap="lg">
        <Field label={t("support.form.category")}>
          <ChipGroup>
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                label={t(`support.categories.${category}`)}
                selected={category === form.values.category}
                onPress={() => void form.setFieldValue("category", category)}
              />
            ))}
          </ChipGroup>
        </Field>
        <FormTextField
          form={form}
          name="body"
          multiline
          label={t("support.form.body")}
          placeholder={t(`support.form.placeholders.${form.values.category}`)}
          characterLimit={MAX_BODY_LENGTH}
        />
      </Card>
      <FormError form={form} />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
