import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { showToast, TextLink } from "../../components";
import { useSessionState } from "../../services/session/SessionProvider";

/** The way back to Sign-in from a screen that comes before Settings is reachable. */
export function SignOutLink(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSessionState();

  function handlePress(): void {
    signOut().catch((error) => showToast({ type: "error", title: getErrorMessage(error) }));
  }

  return <TextLink label={t("auth.useAnotherAccount")} onPress={handlePress} />;
}
