// The parts of Day detail that show requests and open the form.
import { useNavigation } from "@react-navigation/native";
import { Add, Clock, Edit2 } from "iconsax-react-nativejs";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type {
  CorrectionResponse,
  MonthRecordsResponse,
  ShiftResponse,
  TapConflictResponse,
} from "../../api/generated/types.gen";
import { Banner, Button, Card, Divider, type QueryLike, RowContent } from "../../components";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useAccount, useMembership } from "../../services/session/AccountProvider";
import { useToday } from "../../services/taps/useClock";
import { CorrectionDetails } from "./CorrectionDetails";
import { STATUS_TONES } from "./correctionText";
import { isPending } from "./dayCorrections";
import { StatusPill } from "./StatusPill";

/** A former member cannot file in a closed month, and a locked account cannot file at all. */
export function useCanFileCorrection(records: MonthRecordsResponse | undefined): boolean {
  const { user, membership } = useAccount();
  if (!records || user.deletionRequestedAt) return false;
  return membership?.active === true || !records.isClosed;
}

/** Says that the day's requests failed to load, so that they do not seem to be missing. */
export function CorrectionsError({ query }: { query: QueryLike<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data || !query.isError || !isOnline) return null;
  return (
    <Banner
      message={t("corrections.loadFailed")}
      action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
    />
  );
}

interface ShiftCorrectionsProps {
  shift: ShiftResponse;
  /** The requests about `shift`, newest first. */
  corrections: CorrectionResponse[];
  canFile: boolean;
}

/** The end of a shift's card: its requests, and the button for a new one. */
export function ShiftCorrections({
  shift,
  corrections,
  canFile,
}: ShiftCorrectionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useMembership();
  const { id: shiftId, membershipId, date } = shift;
  const isOwn = viewer.id === membershipId;
  const canEndByTap = !shift.end && !shift.needsCorrection && isOwn && viewer.active;
  const isCorrectable = canFile && !shift.isVoided && !canEndByTap && !corrections.some(isPending);
  return (
    <>
      {corrections.map((correction, index) => (
        <Fragment key={correction.id}>
          {index > 0 && <Divider />}
          <CorrectionDetails correction={correction} />
        </Fragment>
      ))}
      {isCorrectable && (
        <Button
          variant={shift.needsCorrection ? "primary" : "tinted"}
          icon={Edit2}
          label={t(isOwn ? "corrections.request" : "corrections.form.adminTitle")}
          onPress={() => navigation.navigate("CorrectionForm", { membershipId, date, shiftId })}
        />
      )}
    </>
  );
}

export function StandaloneCorrectionCard({
  correction,
}: {
  correction: CorrectionResponse;
}): ReactNode {
  const { t } = useTranslation();
  const { type, status } = correction;
  return (
    <Card>
      <RowContent
        icon={Clock}
        tone={STATUS_TONES[status]}
        title={t(`corrections.type.${type}`)}
        status={<StatusPill status={status} />}
      />
      <CorrectionDetails correction={correction} />
    </Card>
  );
}

export function AddShiftButton(params: { membershipId: string; date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (params.date > useToday()) return null;
  return (
    <Button
      variant="tinted"
      icon={Add}
      label={t("corrections.addMissed")}
      onPress={() => navigation.navigate("CorrectionForm", params)}
    />
  );
}

export function FixConflictButton({ conflict }: { conflict: TapConflictResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: conflictId, membershipId, date } = conflict;
  return (
    <Button
      label={t("corrections.fix")}
      onPress={() => navigation.navigate("CorrectionForm", { membershipId, date, conflictId })}
    />
  );
}
