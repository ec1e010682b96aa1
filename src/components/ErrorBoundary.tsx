import { Warning2 } from "iconsax-react-nativejs";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen offlineBanner={false}>
      <EmptyState
        icon={Warning2}
        tone="danger"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.action"), onPress: onRetry }}
      />
    </Screen>
  );
}
