import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast, TextLink } from "../../components";
import { useSessionState } from "../../services/session/SessionProvider";

/** The way back to Sign-in from a screen that comes before Settings is reachable. */
export function SignOutLink(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSessionState();

  return (
    <TextLink
      label={t("auth.useAnotherAccount")}
      onPress={() => void signOut().catch(showErrorToast)}
    />
  );
}
