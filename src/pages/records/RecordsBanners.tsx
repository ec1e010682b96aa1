import { Lock1, UserRemove } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MonthRecordsResponse } from "../../api/generated/types.gen";
import { Banner } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { formatDate } from "../../utils";

interface RecordsBannerProps {
  records: MonthRecordsResponse;
}

export function ClosedMonthBanner({ records }: RecordsBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!records.isClosed) return null;
  const message = t("records.monthClosed", { month: formatDate(records.month, "month") });
  return <Banner tone="info" icon={Lock1} message={message} />;
}

export function FormerMemberBanner({ records }: RecordsBannerProps): ReactNode {
  const { t } = useTranslation();
  const { id, workplace } = useMembership();
  if (records.isMemberActive) return null;
  const message =
    records.membershipId === id
      ? t("records.formerMember.own", { workplace: workplace.name })
      : t("records.formerMember.other", { name: records.displayName });
  return <Banner tone="info" icon={UserRemove} message={message} />;
}
