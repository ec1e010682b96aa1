import {
  Clock,
  CloseCircle,
  DocumentText,
  Edit2,
  Lock1,
  Moneys,
  Setting2,
  ShieldTick,
  TickCircle,
  Unlock,
  UserAdd,
  UserRemove,
  UserTick,
  type Icon,
} from "iconsax-react-nativejs";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AuditAction, AuditEntryResponse } from "../../../api/generated/types.gen";
import { IconTile, Pill, Row, RowContainer, Stack, Text } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import type { Tone } from "../../../theme";
import { formatDateTime } from "../../../utils";
import { describeAuditEntry, isBackdated } from "./describeAuditEntry";

const ACTION_ICONS: Record<AuditAction, { icon: Icon; tone: Tone }> = {
  member_joined: { icon: UserAdd, tone: "success" },
  member_left: { icon: UserRemove, tone: "neutral" },
  member_deactivated: { icon: UserRemove, tone: "danger" },
  member_reactivated: { icon: UserTick, tone: "success" },
  role_changed: { icon: ShieldTick, tone: "info" },
  rate_set: { icon: Moneys, tone: "accent" },
  rate_removed: { icon: Moneys, tone: "neutral" },
  correction_requested: { icon: Clock, tone: "warning" },
  correction_withdrawn: { icon: Clock, tone: "neutral" },
  correction_approved: { icon: TickCircle, tone: "success" },
  correction_rejected: { icon: CloseCircle, tone: "danger" },
  contract_sent: { icon: DocumentText, tone: "info" },
  contract_withdrawn: { icon: DocumentText, tone: "neutral" },
  contract_signed: { icon: Edit2, tone: "success" },
  month_closed: { icon: Lock1, tone: "info" },
  month_reopened: { icon: Unlock, tone: "warning" },
  settings_changed: { icon: Setting2, tone: "neutral" },
};

interface AuditEntryRowProps {
  entry: AuditEntryResponse;
  /** Names the member that the entry is about, for a list of several members. */
  showsSubject?: boolean;
}

export const AuditEntryRow = memo(function AuditEntryRow({
  entry,
  showsSubject = false,
}: AuditEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const title = t(`team.history.actions.${entry.action}`);
  const isEntryBackdated = isBackdated(entry);
  return (
    <RowContainer>
      <Row accessible fill align="flex-start">
        <IconTile {...ACTION_ICONS[entry.action]} />
        <Stack fill gap="xs">
          <Text variant="rowTitle">
            {showsSubject && entry.subjectName
              ? t("team.history.titleWithSubject", { title, name: entry.subjectName })
              : title}
          </Text>
          {describeAuditEntry(entry, workplace).map((line) => (
            <Text key={line} variant="meta" color="default">
              {line}
            </Text>
          ))}
          <Text variant="caption">
            {t("team.history.byline", {
              time: formatDateTime(entry.createdAt),
              name: entry.actorName ?? t("team.history.unknownActor"),
            })}
          </Text>
          {(isEntryBackdated || entry.isSelfDecided) && (
            <Row wrap gap="xs">
              {isEntryBackdated && <Pill tone="warning" label={t("team.history.backdated")} />}
              {entry.isSelfDecided && <Pill tone="info" label={t("team.history.selfDecided")} />}
            </Row>
          )}
        </Stack>
      </Row>
    </RowContainer>
  );
});
