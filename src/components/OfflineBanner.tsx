import { CloudCross } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../hooks/useIsOnline";
import { Banner } from "./Banner";

/** Renders only while the phone is offline. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner icon={CloudCross} message={t("common.offline.banner")} />;
}
