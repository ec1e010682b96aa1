import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { requestCode } from "../../api/generated/sdk.gen";
import {
  Card,
  FormError,
  Header,
  Screen,
  SubmitButton,
  Text,
  TextLink,
  useForm,
} from "../../components";
import { EmailField } from "./EmailField";
import { emailSchema } from "./schemas";
import type { CodeParams } from "./VerifyCodeScreen";

const validationSchema = object({ email: emailSchema });

export function RequestCodeScreen({ route }: StaticScreenProps<CodeParams>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purpose } = route.params;

  const form = useForm({
    initialValues: { email: route.params.email },
    validationSchema,
    async onSubmit(values) {
      const email = values.email.trim();
      await requestCode({ body: { email } });
      navigation.navigate("VerifyCode", { purpose, email });
    },
  });

  function skipRequest(): void {
    const email = form.values.email.trim();
    if (emailSchema.isValidSync(email)) navigation.navigate("VerifyCode", { purpose, email });
    else void form.setFieldTouched("email");
  }

  return (
    <Screen
      offlineBanner={false}
      header={<Header title={t(`auth.requestCode.${purpose}.title`)} />}
    >
      <Card gap="lg">
        <Text color="secondary">{t(`auth.requestCode.${purpose}.message`)}</Text>
        <EmailField form={form} autoFocus returnKeyType="send" onSubmitEditing={form.submit} />
        <FormError form={form} />
        <SubmitButton form={form} label={t("auth.requestCode.submit")} />
      </Card>
      <TextLink label={t("auth.requestCode.haveCode")} onPress={skipRequest} />
    </Screen>
  );
}
