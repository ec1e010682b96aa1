import { useNavigation } from "@react-navigation/native";
import { Danger, Moneys, Timer1 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, SectionTitle } from "../../../components";
import { formatDate, formatDateTime } from "../../../utils";
import { useFlaggedShiftActions } from "../../corrections/useFlaggedShiftActions";
import { useColleagues, useRosterQuery } from "../../team/queries";
import { CollapsibleRows } from "./CollapsibleRows";

const COLLAPSED_ROW_COUNT = 3;

/** Flagged shifts, tap conflicts and missing rates: what keeps the month's pay from being right. */
export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openCorrection } = useFlaggedShiftActions();
  const { members = [], flaggedShifts = [], conflicts = [] } = useRosterQuery().data ?? {};
  const membersWithoutRate = useColleagues()?.filter((member) => member.hourlyRate === null) ?? [];
  // The roster marks the open shifts of current members itself.
  const rosterShiftIds = new Set(members.map((member) => member.openShift?.id));
  const otherShifts = flaggedShifts.filter((shift) => !rosterShiftIds.has(shift.id));
  const count = otherShifts.length + conflicts.length + membersWithoutRate.length;
  if (count === 0) return null;

  return (
    <>
      <SectionTitle title={t("team.home.attention", { count })} />
      <CollapsibleRows limit={COLLAPSED_ROW_COUNT}>
        {otherShifts.map((shift) => (
          <ListRow
            key={shift.id}
            icon={Timer1}
            tone="danger"
            title={shift.displayName}
            subtitle={t("team.home.flaggedShift", { date: formatDate(shift.date, "weekdayShort") })}
            onPress={() => openCorrection(shift)}
          />
        ))}
        {conflicts.map(({ id, membershipId, displayName, date, type, effectiveTime }) => (
          <ListRow
            key={id}
            icon={Danger}
            tone="warning"
            title={displayName}
            subtitle={t(`team.home.conflict.${type}`, {
              time: formatDateTime(effectiveTime, "short"),
            })}
            onPress={() =>
              navigation.navigate("CorrectionForm", { membershipId, date, conflictId: id })
            }
          />
        ))}
        {membersWithoutRate.map(({ id, displayName }) => (
          <ListRow
            key={id}
            icon={Moneys}
            tone="warning"
            title={displayName}
            subtitle={t("team.rates.notSet")}
            onPress={() => navigation.navigate("RateForm", { membershipId: id })}
          />
        ))}
      </CollapsibleRows>
    </>
  );
}
