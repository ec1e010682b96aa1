import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { verifyCode } from "../../api/generated/sdk.gen";
import {
  Card,
  CODE_LENGTH,
  CodeField,
  FormError,
  Header,
  Screen,
  SubmitButton,
  Text,
  useForm,
} from "../../components";
import { openScreen } from "../../routes/navigation";
import { useSessionState } from "../../services/session/SessionProvider";
import { ResendCodeLink } from "./ResendCodeLink";
import { createCodeSchema } from "./schemas";

export type CodePurpose = "signIn" | "createAccount" | "resetPassword";
export type CodeParams = { purpose: CodePurpose; email: string };

export function VerifyCodeScreen({ route }: StaticScreenProps<CodeParams>): ReactNode {
  const { t } = useTranslation();
  const { startSession } = useSessionState();
  const { purpose, email } = route.params;

  const form = useForm({
    initialValues: { code: "" },
    validationSchema: object({ code: createCodeSchema(t("auth.validation.codeIncomplete")) }),
    async onSubmit({ code }) {
      const { data } = await verifyCode({ body: { email, code } });
      await startSession(data, "code");
      if (purpose === "resetPassword") openScreen({ name: "Password" });
    },
  });

  async function handleCodeChange(code: string): Promise<void> {
    // Each wrong submission uses one of the code's 5 attempts, so a seventh digit sends nothing.
    if (code === form.values.code) return;
    await form.setFieldValue("code", code);
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <Screen offlineBanner={false} header={<Header title={t("auth.verifyCode.title")} />}>
      <Card gap="lg">
        <Text color="secondary">{t("auth.verifyCode.message", { email })}</Text>
        <CodeField
          characterSet="digits"
          label={t("auth.verifyCode.label")}
          hint={t("auth.verifyCode.spamHint")}
          value={form.values.code}
          error={form.getFieldError("code")}
          onChange={(code) => void handleCodeChange(code)}
        />
        <FormError form={form} />
        <SubmitButton form={form} label={t("common.continue")} />
      </Card>
      <ResendCodeLink email={email} onResent={() => form.resetForm()} />
    </Screen>
  );
}
