import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";

import { signIn } from "../../api/generated/sdk.gen";
import type { PasswordSignIn } from "../../api/generated/types.gen";
import { Banner, Button, Card, Screen, TextField } from "../../components";
import { useSessionState } from "../../services/session/SessionProvider";
import { SignInFooterContext } from "./SignInFooterContext";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { startSession, hasExpired } = useSessionState();
  const { SignInFooter } = use(SignInFooterContext);
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");

  async function submitCredentials(body: PasswordSignIn): Promise<void> {
    const { data } = await signIn({ body });
    await startSession(data.token, data.user.id);
  }

  return (
    <Screen>
      {hasExpired && <Banner message={t("auth.signIn.sessionExpired")} />}
      <Card>
        <TextField label={t("auth.email")} value={email} onChangeText={setEmail} />
        <TextField
          label={t("auth.password")}
          value={password}
          onChangeText={setPassword}
          secureTextEntry
        />
        <Button
          label={t("auth.signIn.submit")}
          onPress={() => submitCredentials({ email, password })}
        />
      </Card>
      {SignInFooter && <SignInFooter onSignIn={submitCredentials} />}
    </Screen>
  );
}
