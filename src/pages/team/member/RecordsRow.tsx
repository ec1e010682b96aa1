import { useNavigation } from "@react-navigation/native";
import { Calendar } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components";
import { useToday } from "../../../services/taps/useClock";
import { formatDate, formatDuration, getMonth } from "../../../utils";
import { useMonthRecordsQuery } from "../../records/useMonthRecordsQuery";

/** The member's time in the current month. Its query is also the one that Records opens on. */
export function RecordsRow({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = getMonth(useToday());
  const { data: records } = useMonthRecordsQuery(membershipId, month);
  return (
    <ListRow
      icon={Calendar}
      title={t("team.member.records")}
      subtitle={
        records &&
        t("team.member.monthTime", {
          duration: formatDuration(records.totalMinutes),
          month: formatDate(month, "month"),
        })
      }
      onPress={() => navigation.navigate("MemberRecords", { membershipId })}
    />
  );
}
