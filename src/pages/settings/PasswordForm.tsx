import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";

import { hasErrorCode } from "../../api/ApiError";
import { setPasswordMutation } from "../../api/generated/@tanstack/react-query.gen";
import {
  Card,
  FormError,
  showToast,
  SubmitButton,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../components";
import { PasswordField } from "../auth/PasswordField";
import { MIN_PASSWORD_LENGTH, newPasswordSchema, passwordSchema } from "../auth/schemas";

interface Props {
  needsCurrentPassword: boolean;
  /** The server no longer accepts this session's one-time code as proof of identity. */
  onVerificationExpired: () => void;
}

export function PasswordForm({ needsCurrentPassword, onVerificationExpired }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const mutation = useMutation({
    ...setPasswordMutation(),
    meta: { invalidateTags: ["me"] },
    onError(error) {
      if (hasErrorCode(error, "reauthentication_required")) onVerificationExpired();
    },
  });

  const form = useForm({
    initialValues: { currentPassword: "", password: "" },
    validationSchema: object({
      currentPassword: needsCurrentPassword ? passwordSchema : string(),
      password: newPasswordSchema,
    }),
    async onSubmit({ currentPassword, password }) {
      await mutation.mutateAsync({ body: { password, currentPassword: currentPassword || null } });
      showToast({ title: t("settings.password.saved") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChanges(form.dirty);

  return (
    <Card gap="lg">
      {needsCurrentPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t("settings.password.current")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField("password")}
        />
      )}
      <PasswordField
        form={form}
        name="password"
        label={t("settings.password.new")}
        hint={t("settings.password.hint", { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t("settings.password.submit")} />
      <UnsavedChangesSheet guard={guard} />
    </Card>
  );
}
