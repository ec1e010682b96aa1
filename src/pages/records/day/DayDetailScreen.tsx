import type { StaticScreenProps } from "@react-navigation/native";
import { Calendar, CloudChange } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CorrectionResponse, MonthRecordsResponse } from "../../../api/generated/types.gen";
import {
  EmptyState,
  Header,
  ListRow,
  Pill,
  QueryState,
  Screen,
  SkeletonCards,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { formatDate, formatDuration, formatMoney, formatTime, getMonth } from "../../../utils";
import { listStandaloneCorrections } from "../../corrections/dayCorrections";
import {
  AddShiftButton,
  CorrectionsError,
  StandaloneCorrectionCard,
  useCanFileCorrection,
} from "../../corrections/DaySections";
import { useMonthCorrectionsQuery } from "../../corrections/queries";
import { ClosedMonthBanner } from "../RecordsBanners";
import { useMonthRecordsQuery, usePendingTaps } from "../useMonthRecordsQuery";
import { ConflictCard } from "./ConflictCard";
import { EventHistory } from "./EventHistory";
import { ShiftList } from "./ShiftList";

/** `membershipId` defaults to the user's own. */
type DayDetailProps = StaticScreenProps<{ date: string; membershipId?: string }>;

export function DayDetailScreen({ route: { params } }: DayDetailProps): ReactNode {
  const { t } = useTranslation();
  const { id: ownId, workplace } = useMembership();
  const { date, membershipId = ownId } = params;
  const query = useMonthRecordsQuery(membershipId, getMonth(date));
  const correctionsQuery = useMonthCorrectionsQuery(membershipId, getMonth(date));
  const canFile = useCanFileCorrection(query.data);

  function getSummary({ dailyTotals, shifts }: MonthRecordsResponse): string {
    const total = dailyTotals.find((dailyTotal) => dailyTotal.date === date);
    if (!total) {
      const hasOpenShift = shifts.some((shift) => shift.date === date && !shift.end);
      return t(hasOpenShift ? "records.day.inProgress" : "records.day.noTime");
    }
    const duration = formatDuration(total.minutes);
    if (total.estimatedPay === null) return duration;
    return t("records.day.summary", { duration, pay: formatMoney(total.estimatedPay, workplace) });
  }

  function getStatusLine(records: MonthRecordsResponse): string {
    const summary = getSummary(records);
    return membershipId === ownId ? summary : `${records.displayName} · ${summary}`;
  }

  return (
    <Screen
      header={
        <Header
          title={formatDate(date, "weekdayMedium")}
          status={query.data && getStatusLine(query.data)}
        />
      }
      footer={canFile && <AddShiftButton membershipId={membershipId} date={date} />}
      onRefresh={() => Promise.all([query.refetch(), correctionsQuery.refetch()])}
    >
      <QueryState query={query} skeleton={<SkeletonCards heights={[92, 140]} />}>
        {(records) => (
          <>
            <CorrectionsError query={correctionsQuery} />
            <DayContent
              date={date}
              records={records}
              corrections={correctionsQuery.data ?? []}
              canFile={canFile}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

interface DayContentProps {
  date: string;
  records: MonthRecordsResponse;
  corrections: CorrectionResponse[];
  canFile: boolean;
}

function DayContent({ date, records, corrections, canFile }: DayContentProps): ReactNode {
  const { t } = useTranslation();
  const shifts = records.shifts.filter((shift) => shift.date === date);
  const conflicts = records.conflicts.filter((conflict) => conflict.date === date);
  const pendingTaps = usePendingTaps(records.membershipId, date);
  const standaloneCorrections = listStandaloneCorrections(corrections, date, shifts);
  const isEmpty =
    shifts.length + conflicts.length + pendingTaps.length + standaloneCorrections.length === 0;
  return (
    <>
      <ClosedMonthBanner records={records} />
      <ShiftList shifts={shifts} corrections={corrections} canFile={canFile} />
      {standaloneCorrections.map((correction) => (
        <StandaloneCorrectionCard key={correction.id} correction={correction} />
      ))}
      {pendingTaps.map(({ idempotencyKey, type, time }) => (
        <ListRow
          key={idempotencyKey}
          icon={CloudChange}
          tone="warning"
          title={t(`records.tap.${type}`, { time: formatTime(time.timestamp) })}
          subtitle={t("records.day.unsyncedHint")}
          status={<Pill tone="warning" label={t("records.marks.pendingSync")} />}
        />
      ))}
      {conflicts.map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} canFile={canFile} />
      ))}
      <EventHistory date={date} events={shifts.flatMap((shift) => shift.events)} />
      {isEmpty && (
        <EmptyState
          icon={Calendar}
          title={t("records.day.emptyTitle")}
          message={t("records.day.emptyMessage")}
        />
      )}
    </>
  );
}
