import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { Calendar } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Header, QueryState, Screen, SkeletonCards } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { formatDate, getMonth } from "../../../utils";
import { useMonthRecordsQuery } from "../../records/useMonthRecordsQuery";
import { CorrectionForm } from "./CorrectionForm";
import { type CorrectionFormParams, createPrefill } from "./prefill";

export function CorrectionFormScreen({
  route: { params },
}: StaticScreenProps<CorrectionFormParams>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId, date } = params;
  const isOwn = useMembership().id === membershipId;
  const query = useMonthRecordsQuery(membershipId, getMonth(date));
  const records = query.data;
  const prefill = records && createPrefill(records, params);

  /** Returns to Day detail, or replaces this screen with it when it came from elsewhere. */
  function openDay(dayDate: string): void {
    navigation.dispatch(StackActions.popTo("DayDetail", { membershipId, date: dayDate }));
  }

  const dateLabel = formatDate(date, "weekdayMedium");
  const editTitle = t(isOwn ? "corrections.request" : "corrections.form.adminTitle");
  const header = (
    <Header
      title={prefill?.shift === null ? t("corrections.addMissed") : editTitle}
      status={isOwn || !records ? dateLabel : `${records.displayName} · ${dateLabel}`}
    />
  );
  if (records && prefill) {
    return (
      <CorrectionForm
        header={header}
        params={params}
        initialPrefill={prefill}
        shouldApprove={!isOwn && !records.isClosed}
        onOpenDay={openDay}
      />
    );
  }

  // Cached records can predate the shift or the conflict, so only a fresh response proves it gone.
  const freshRecords = query.isFetching || query.isError ? undefined : records;
  return (
    <Screen header={header}>
      <QueryState
        query={{ ...query, data: freshRecords }}
        skeleton={<SkeletonCards heights={[68, 290, 200]} />}
      >
        {() => (
          <EmptyState
            icon={Calendar}
            title={t("corrections.form.missing.title")}
            message={t("corrections.form.missing.message")}
            action={{ label: t("corrections.form.seeDay"), onPress: () => openDay(date) }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
