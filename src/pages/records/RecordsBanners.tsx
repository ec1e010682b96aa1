import { useNavigation } from "@react-navigation/native";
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
  const navigation = useNavigation();
  const { id, workplace } = useMembership();
  if (records.isMemberActive) return null;
  if (records.membershipId !== id) {
    const message = t("records.formerMember.other", { name: records.displayName });
    return <Banner tone="info" icon={UserRemove} message={message} />;
  }
  // A former member has no Home, and therefore no workplace switcher.
  return (
    <Banner
      tone="info"
      icon={UserRemove}
      message={t("records.formerMember.own", { workplace: workplace.name })}
      action={{
        label: t("records.formerMember.action"),
        onPress: () => navigation.navigate("Workplaces"),
      }}
    />
  );
}
