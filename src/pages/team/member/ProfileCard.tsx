import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MemberDetailResponse } from "../../../api/generated/types.gen";
import { Avatar, KeyValueRow, ListRow, RowGroup } from "../../../components";
import { formatDate } from "../../../utils";
import { describePresence } from "../presence";
import { PresencePill } from "../PresencePill";
import { useRosterMember, useRosterQuery } from "../queries";

export function ProfileCard({ member }: { member: MemberDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const today = useRosterQuery().data?.today ?? "";
  const presence = useRosterMember(member.id);

  return (
    <RowGroup>
      <ListRow
        leading={
          <Avatar
            name={member.displayName}
            size={52}
            tone={member.active ? undefined : "neutral"}
          />
        }
        title={member.displayName}
        subtitle={presence && describePresence(presence, today)}
        status={presence && <PresencePill openShift={presence.openShift} />}
      />
      {member.email !== null && <KeyValueRow label={t("team.member.email")} value={member.email} />}
      <KeyValueRow label={t("team.member.joined")} value={formatDate(member.joinedAt)} />
      {member.deactivatedAt !== null && (
        <KeyValueRow label={t("team.member.left")} value={formatDate(member.deactivatedAt)} />
      )}
    </RowGroup>
  );
}
