import { CloudCross, Refresh, Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../api/errors";
import { useIsOnline } from "../hooks/useIsOnline";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  busy?: boolean;
}

/** Says why content could not be loaded, with Retry. */
export function ErrorState({ error, onRetry, busy }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? Warning2 : CloudCross}
      tone={isOnline ? "danger" : "warning"}
      title={t(isOnline ? "common.loadFailed" : "common.offline.title")}
      message={isOnline ? getErrorMessage(error) : t("common.offline.message")}
      action={{
        label: t("common.retry"),
        icon: Refresh,
        variant: "tinted",
        busy,
        onPress: onRetry,
      }}
    />
  );
}
