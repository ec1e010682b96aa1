import { Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner, showToast } from "../../../components";
import { useUserStore } from "../../../services/storage/UserStoreProvider";
import { getNotRecordedText } from "../../../services/taps/notRecordedText";
import { type RejectedTap, removeTap, TAP_QUEUE_STORE } from "../../../services/taps/tapQueue";
import { useTapQueue } from "../../../services/taps/useClock";

const EXPLAINED_REASONS = ["ignored", "membership_inactive", "account_locked"] as const;

/** The taps that only this phone knows to be lost, each until the worker dismisses it. */
export function RejectedTapBanners(): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore(TAP_QUEUE_STORE);
  const hasCorruptBackup = useStore(store, (state) => state.hasCorruptBackup);
  const { rejected } = useTapQueue();

  function dismissTap(tap: RejectedTap): void {
    store
      .update((queue) => removeTap(queue, tap))
      .catch(() => showToast({ type: "error", title: t("api.unexpected") }));
  }

  return (
    <>
      {hasCorruptBackup && (
        <Banner tone="danger" icon={Warning2} message={t("home.queueCorrupt")} />
      )}
      {rejected.map((tap) => {
        const reason = EXPLAINED_REASONS.find((known) => known === tap.reason) ?? "unknown";
        return (
          <Banner
            key={tap.idempotencyKey}
            tone={reason === "ignored" ? "warning" : "danger"}
            icon={Warning2}
            title={getNotRecordedText(tap.type, tap.time.timestamp)}
            message={t(`home.rejectionReasons.${reason}`)}
            action={{ label: t("home.dismiss"), onPress: () => dismissTap(tap) }}
          />
        );
      })}
    </>
  );
}
