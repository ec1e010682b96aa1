import { useQueryClient } from "@tanstack/react-query";
import { User } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { getMeQueryKey } from "../../api/generated/@tanstack/react-query.gen";
import { updateMe } from "../../api/generated/sdk.gen";
import { type Form, FormTextField, useForm } from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";
import { createNameSchema } from "./schemas";

type NameForm = Form<{ displayName: string }>;

export function useNameForm({ onSaved }: { onSaved?: () => void } = {}): NameForm {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useForm({
    initialValues: { displayName: useCurrentUser().displayName },
    validationSchema: object({ displayName: createNameSchema(t("auth.validation.nameRequired")) }),
    async onSubmit(body) {
      const { data } = await updateMe({ body });
      queryClient.setQueryData(getMeQueryKey(), data);
      // The name is part of most responses.
      void queryClient.invalidateQueries();
      onSaved?.();
    },
  });
}

export function NameField({ form, autoFocus }: { form: NameForm; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="displayName"
      label={t("auth.name.label")}
      hint={t("auth.name.hint")}
      icon={User}
      autoFocus={autoFocus}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submit}
    />
  );
}
