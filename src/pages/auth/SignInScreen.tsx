import { useNavigation } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { object } from "yup";

import { signIn } from "../../api/generated/sdk.gen";
import type { PasswordSignIn } from "../../api/generated/types.gen";
import {
  Banner,
  Button,
  Card,
  FormError,
  Row,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextLink,
  useForm,
} from "../../components";
import { useSessionState } from "../../services/session/SessionProvider";
import { spacing } from "../../theme";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import { emailSchema, passwordSchema } from "./schemas";
import { SignInFooterContext } from "./SignInFooterContext";
import type { CodePurpose } from "./VerifyCodeScreen";
import { Welcome } from "./Welcome";

/** The form is not centered, so that an error message moves nothing above it. */
const TOP_SPACE_RATIO = 0.06;

const validationSchema = object({ email: emailSchema, password: passwordSchema });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSession, hasExpired } = useSessionState();
  const { height } = useWindowDimensions();
  const { SignInFooter } = use(SignInFooterContext);

  const form = useForm<PasswordSignIn>({
    initialValues: { email: "", password: "" },
    validationSchema,
    async onSubmit({ email, password }) {
      const { data } = await signIn({ body: { email: email.trim(), password } });
      await startSession(data, "password");
    },
  });

  function openCodeRequest(purpose: CodePurpose): void {
    navigation.navigate("RequestCode", { purpose, email: form.values.email });
  }

  return (
    <Screen offlineBanner={false}>
      <Stack gap="lg" style={{ paddingTop: height * TOP_SPACE_RATIO }}>
        <Welcome />
        {hasExpired && <Banner tone="info" message={t("auth.signIn.sessionExpired")} />}
        <Card>
          <EmailField
            form={form}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.focusField("password")}
          />
          <PasswordField
            form={form}
            name="password"
            label={t("auth.password")}
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          <TextLink
            label={t("auth.signIn.forgotPassword")}
            onPress={() => openCodeRequest("resetPassword")}
            style={styles.forgotPassword}
          />
          <FormError form={form} />
          <SubmitButton form={form} label={t("auth.signIn.submit")} />
          <Button
            variant="tinted"
            label={t("auth.signIn.useCode")}
            onPress={() => openCodeRequest("signIn")}
          />
        </Card>
        <Row wrap gap="none" justify="center" style={styles.createAccount}>
          <Text variant="label" weight="regular" color="secondary">
            {t("auth.signIn.newHere")}
          </Text>
          <TextLink
            label={t("auth.signIn.createAccount")}
            onPress={() => openCodeRequest("createAccount")}
          />
        </Row>
      </Stack>
      {SignInFooter && (
        <SignInFooter
          onSignIn={(credentials) => void form.setValues(credentials).then(form.submit)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the gaps around it.
  forgotPassword: { alignSelf: "flex-end", marginVertical: -spacing.sm },
  createAccount: { columnGap: spacing.xs },
});
