import { useNavigation } from "@react-navigation/native";
import { Calendar } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MemberResponse } from "../../../api/generated/types.gen";
import { ListRow } from "../../../components";
import { useToday } from "../../../services/taps/useClock";
import { formatDate, formatDuration, getMonth } from "../../../utils";
import { useMonthRecordsQuery } from "../../records/useMonthRecordsQuery";

/** The member's time in the current month, or in the month they left. Records opens on it. */
export function RecordsRow({ member }: { member: MemberResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id: membershipId, deactivatedAt } = member;
  const month = getMonth(deactivatedAt ?? today);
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
      onPress={() => navigation.navigate("MemberRecords", { membershipId, month })}
    />
  );
}
