import { Clock, Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RequirementResponse } from "../../../api/generated/types.gen";
import { Banner } from "../../../components";
import { formatDate, formatRelativeDays } from "../../../utils";

interface StatusNoticeProps {
  requirement: RequirementResponse;
  today: string;
  isOwn: boolean;
}

export function StatusNotice({ requirement, today, isOwn }: StatusNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { status, document } = requirement;
  if (status === "not_required") {
    return <Banner tone="info" message={t("documents.detail.exemptNotice")} />;
  }
  if (!document) return null;

  const { expiresAt, resubmissionNote } = document;
  return (
    <>
      {resubmissionNote !== null && (
        <Banner
          tone="accent"
          title={t(`documents.detail.${isOwn ? "resubmissionOwn" : "resubmissionMember"}`)}
          message={resubmissionNote}
        />
      )}
      {expiresAt !== null && document.status === "expired" && (
        <Banner
          tone="danger"
          icon={Warning2}
          message={t("documents.detail.expiredNotice", { date: formatDate(expiresAt) })}
        />
      )}
      {expiresAt !== null && document.status === "expiring" && (
        <Banner
          icon={Clock}
          message={t("documents.detail.expiringNotice", {
            when: formatRelativeDays(expiresAt, today),
            date: formatDate(expiresAt),
          })}
        />
      )}
    </>
  );
}
