import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CorrectionStatus } from "../../api/generated/types.gen";
import { Pill } from "../../components";
import { STATUS_TONES } from "./correctionText";

export function StatusPill({ status }: { status: CorrectionStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`corrections.status.${status}`)} />;
}
