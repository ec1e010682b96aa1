import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "../../components";
import { useUnsentMessageCount } from "../../services/chat/hooks";
import { useUserStore } from "../../services/storage/UserStoreProvider";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";

/** What would wait on this phone after a sign-out, across all workplaces. */
export function UnsentWarnings(): ReactNode {
  const { t } = useTranslation();
  const tapCount = useStore(useUserStore(TAP_QUEUE_STORE), ({ data }) => data.pending.length);
  const messageCount = useUnsentMessageCount();
  const titles = [
    tapCount > 0 ? t("settings.unsent.taps", { count: tapCount }) : null,
    messageCount > 0 ? t("settings.unsent.messages", { count: messageCount }) : null,
  ];

  return titles.map(
    (title) => title && <Banner key={title} title={title} message={t("settings.unsent.notice")} />,
  );
}
