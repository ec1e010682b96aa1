import { CloudChange } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "../../../components";
import { isShiftOverdue } from "../../../services/taps/clockState";
import type { Clock } from "../../../services/taps/useClock";
import { useLiveValue } from "../../../services/taps/useLiveValue";
import { useIsSyncDelayed } from "./useIsSyncDelayed";

/** "Pending sync" and "Needs correction", each while it applies. */
export function ClockPills({ clock }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const isSyncDelayed = useIsSyncDelayed(clock);
  const isOverdue = useLiveValue(() => isShiftOverdue(clock.state, clock.getNow()));
  return (
    <>
      {isOverdue && <Pill tone="danger" label={t("home.needsCorrection")} />}
      {isSyncDelayed && <Pill tone="warning" icon={CloudChange} label={t("home.pendingSync")} />}
    </>
  );
}
