import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { ShieldTick } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { requestCodeMutation } from "../../api/generated/@tanstack/react-query.gen";
import { Banner, Card, EmptyState, Header, Screen, TextLink } from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";
import { useSession } from "../../services/session/SessionProvider";
import { PasswordForm } from "./PasswordForm";

/** The server allows 10 minutes, of which the last two are left for typing. */
const CODE_VERIFICATION_WINDOW_MS = 8 * 60_000;

/** Setting a password needs a recent one-time code or the current password. */
export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, hasPassword } = useCurrentUser();
  const { codeVerifiedAt } = useSession();
  const [isVerified, setIsVerified] = useState(
    () => codeVerifiedAt !== null && Date.now() - codeVerifiedAt < CODE_VERIFICATION_WINDOW_MS,
  );

  const codeRequest = useMutation({
    ...requestCodeMutation(),
    onSuccess: () => navigation.navigate("ConfirmIdentity", { purpose: "resetPassword", email }),
  });
  const requestCode = (): void => codeRequest.mutate({ body: { email } });

  return (
    <Screen header={<Header title={t("settings.password.title")} status={email} />}>
      {isVerified || hasPassword ? (
        <PasswordForm
          needsCurrentPassword={!isVerified}
          onVerificationExpired={() => setIsVerified(false)}
        />
      ) : (
        <Card>
          <EmptyState
            icon={ShieldTick}
            title={t("settings.password.confirmTitle")}
            message={t("settings.password.confirmMessage", { email })}
            action={{
              label: t("auth.requestCode.submit"),
              busy: codeRequest.isPending,
              onPress: requestCode,
            }}
          />
        </Card>
      )}
      {hasPassword && !isVerified && (
        <TextLink
          label={t("settings.password.forgot")}
          disabled={codeRequest.isPending}
          onPress={requestCode}
        />
      )}
      {codeRequest.error && <Banner tone="danger" message={getErrorMessage(codeRequest.error)} />}
    </Screen>
  );
}
