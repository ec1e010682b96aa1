import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MemberResponse, ShiftResponse } from "../../api/generated/types.gen";
import { Avatar, ListRow, Pill } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { formatDate } from "../../utils";
import { PresencePill } from "./PresencePill";
import { formatRate } from "./rates/formatRate";

interface MemberRowProps {
  member: MemberResponse;
  openShift: ShiftResponse | null | undefined;
}

export const MemberRow = memo(function MemberRow({ member, openShift }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownId, workplace } = useMembership();
  const { displayName: name, hourlyRate, deactivatedAt } = member;
  const isSelf = member.id === ownId;
  // An owner often has no hourly rate. Payroll asks for one as soon as they have a shift.
  const needsRate = hourlyRate === null && member.active && !isSelf;

  function getSubtitle(): string {
    if (deactivatedAt) return t("team.workers.leftOn", { date: formatDate(deactivatedAt) });
    const role = t(`workplaces.roles.${member.role}`);
    if (hourlyRate === null) return role;
    return t("team.workers.roleAndRate", { role, rate: formatRate(hourlyRate, workplace) });
  }

  return (
    <ListRow
      leading={<Avatar name={name} tone={member.active ? undefined : "neutral"} />}
      title={isSelf ? t("team.workers.you", { name }) : name}
      subtitle={getSubtitle()}
      status={
        (openShift || needsRate) && (
          <>
            {openShift && <PresencePill openShift={openShift} />}
            {needsRate && <Pill tone="warning" label={t("team.rates.notSet")} />}
          </>
        )
      }
      onPress={() => navigation.navigate("Member", { membershipId: member.id })}
    />
  );
});
