import { onlineManager } from "@tanstack/react-query";
import { CloudCross } from "iconsax-react-nativejs";
import { useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const getIsOnline = (): boolean => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}

/** Renders only while the phone is offline. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner icon={CloudCross} message={t("common.offline.banner")} />;
}
