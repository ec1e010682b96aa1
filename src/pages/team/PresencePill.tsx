import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftResponse } from "../../api/generated/types.gen";
import { Pill } from "../../components";

export function PresencePill({ openShift }: { openShift: ShiftResponse | null }): ReactNode {
  const { t } = useTranslation();
  if (!openShift) return <Pill label={t("team.presence.off")} />;
  if (openShift.needsCorrection) {
    return <Pill tone="danger" label={t("team.presence.needsCorrection")} />;
  }
  return <Pill dot tone="success" label={t("team.presence.working")} />;
}
