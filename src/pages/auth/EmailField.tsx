import { Sms } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";

import { type Form, FormTextField } from "../../components";

export function EmailField<Values extends { email: string }>(
  props: TextInputProps & { form: Form<Values> },
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      icon={Sms}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
