import { useNavigation } from "@react-navigation/native";
import { Wallet3 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, SkeletonRows } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { useToday } from "../../services/taps/useClock";
import { formatDate, formatDuration, formatMoney, getMonth } from "../../utils";
import { useMonthCorrectionsQuery } from "../corrections/queries";
import { useMonthRecordsQuery } from "../records/useMonthRecordsQuery";

/** This month's estimated pay. If it cannot load, Records says why; Home stays about the clock. */
export function EstimateRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, workplace } = useMembership();
  const today = useToday();
  const { data: records, isError } = useMonthRecordsQuery(id, getMonth(today));
  // Cached with the shifts, so that Records also shows the pending requests offline.
  useMonthCorrectionsQuery(id, getMonth(today));
  if (!records) return isError ? null : <SkeletonRows count={1} />;

  const { estimatedPay, totalMinutes } = records;
  const duration = formatDuration(totalMinutes);
  const month = formatDate(today, "month");
  // The Records tab stays on the month last viewed, which may not be this row's.
  return (
    <ListRow
      icon={Wallet3}
      tone="success"
      title={t("home.estimate.title", {
        value: estimatedPay === null ? duration : formatMoney(estimatedPay, workplace),
      })}
      subtitle={
        estimatedPay === null
          ? t("home.estimate.subtitleWithoutRate", { month })
          : t("home.estimate.subtitle", { month, duration })
      }
      onPress={() =>
        navigation.navigate("MemberRecords", { membershipId: id, month: records.month })
      }
    />
  );
}
