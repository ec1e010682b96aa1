import { useNavigation } from "@react-navigation/native";
import { Clock as ClockIcon, CloudChange, CloudCross, Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftResponse, TapConflictResponse } from "../../../api/generated/types.gen";
import { Banner } from "../../../components";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { isShiftOverdue } from "../../../services/taps/clockState";
import { getNotRecordedText } from "../../../services/taps/notRecordedText";
import type { Clock } from "../../../services/taps/useClock";
import { useLiveValue } from "../../../services/taps/useLiveValue";
import { formatDate, formatDuration, formatTime } from "../../../utils";
import { useFlaggedShiftActions } from "../../corrections/useFlaggedShiftActions";
import { getConflictReasonText } from "../../records/conflictText";
import { OtherWorkplaceBanners } from "./OtherWorkplaceBanners";
import { RejectedTapBanners } from "./RejectedTapBanners";
import { useIsSyncDelayed } from "./useIsSyncDelayed";

/** Of each kind. Records lists them all, and the next one moves up when one is settled. */
const MAX_BANNER_COUNT = 2;

/** Goes above the clock: on a small screen, the worker must see it before pressing End work. */
export function OverdueShiftBanner({ clock }: { clock: Clock }): ReactNode {
  const { openShift } = clock.state.status;
  // The open shift can pass 16 hours, or be ended by a queued tap, after the status was read.
  const isOverdue = useLiveValue(() => isShiftOverdue(clock.state, clock.getNow()));
  return isOverdue && openShift && <FlaggedShiftBanner shift={openShift} />;
}

/** What the worker should know or fix about their taps. Renders nothing when all is well. */
export function ClockNotices({ clock }: { clock: Clock }): ReactNode {
  const { flaggedShifts, conflicts } = clock.state.status;
  const endedFlaggedShifts = flaggedShifts.filter((shift) => shift.end !== null);
  return (
    <>
      {endedFlaggedShifts.slice(-MAX_BANNER_COUNT).map((shift) => (
        <FlaggedShiftBanner key={shift.id} shift={shift} />
      ))}
      {conflicts.slice(-MAX_BANNER_COUNT).map((conflict) => (
        <ConflictBanner key={conflict.id} conflict={conflict} />
      ))}
      <RejectedTapBanners />
      <OtherWorkplaceBanners />
      <SyncBanner clock={clock} />
    </>
  );
}

function FlaggedShiftBanner({ shift }: { shift: ShiftResponse }): ReactNode {
  const { t } = useTranslation();
  const { hasPendingCorrection, openCorrection } = useFlaggedShiftActions();
  const onPress = (): void => openCorrection(shift);
  const date = formatDate(shift.date, "weekdayShort");
  if (hasPendingCorrection(shift)) {
    return (
      <Banner
        tone="info"
        icon={ClockIcon}
        title={t("corrections.sentBanner.title")}
        message={t("corrections.sentBanner.message", { date })}
        action={{ label: t("corrections.form.seeDay"), onPress }}
      />
    );
  }

  const message =
    shift.minutes === null
      ? t("home.flaggedShift.openMessage", { date })
      : t("home.flaggedShift.endedMessage", {
          date,
          duration: formatDuration(shift.minutes),
        });
  return (
    <Banner
      tone="danger"
      icon={Warning2}
      title={t(shift.end ? "home.flaggedShift.endedTitle" : "home.flaggedShift.openTitle")}
      message={message}
      action={{ label: t("home.review"), onPress }}
    />
  );
}

function ConflictBanner({ conflict }: { conflict: TapConflictResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: conflictId, membershipId, date } = conflict;
  return (
    <Banner
      tone="danger"
      icon={Warning2}
      title={getNotRecordedText(conflict.type, conflict.effectiveTime)}
      message={getConflictReasonText(conflict)}
      action={{
        label: t("home.review"),
        onPress: () => navigation.navigate("CorrectionForm", { membershipId, date, conflictId }),
      }}
    />
  );
}

function SyncBanner({ clock }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSyncDelayed = useIsSyncDelayed(clock);
  const [firstTap] = clock.pendingTaps;
  const count = clock.pendingTaps.length;
  if (!firstTap || !isSyncDelayed) return null;
  if (isOnline) return <Banner icon={CloudChange} message={t("home.sync.delayed", { count })} />;

  const message =
    count === 1
      ? t(`home.sync.offlineTap.${firstTap.type}`, { time: formatTime(firstTap.time.timestamp) })
      : t("home.sync.offlineTaps", { count });
  return <Banner icon={CloudCross} message={message} />;
}
