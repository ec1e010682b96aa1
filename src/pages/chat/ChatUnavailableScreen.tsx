import { Lock1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Header, Screen } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";

/** For a former member, and for a conversation that the user is not in. */
export function ChatUnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const { active, workplace } = useMembership();
  return (
    <Screen header={<Header title={t("navigation.Messages")} />}>
      <EmptyState
        icon={Lock1}
        tone="neutral"
        title={t(active ? "chat.unavailable.title" : "chat.former.title")}
        message={
          active
            ? t("chat.unavailable.message")
            : t("chat.former.message", { name: workplace.name })
        }
      />
    </Screen>
  );
}
