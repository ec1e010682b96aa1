import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RequirementStatus } from "../../api/generated/types.gen";
import { Pill } from "../../components";
import { TONE_BY_STATUS } from "./status";

export function StatusPill({ status }: { status: RequirementStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`documents.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
