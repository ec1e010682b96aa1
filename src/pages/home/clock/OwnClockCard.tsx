import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Button,
  Pill,
  QueryState,
  Row,
  RowContainer,
  SkeletonRows,
  Stack,
  Text,
} from "../../../components";
import {
  getNextTapType,
  getTodayMinutes,
  getWorkplaceDate,
} from "../../../services/taps/clockState";
import { type Clock, useClockQuery } from "../../../services/taps/useClock";
import { useLiveValue } from "../../../services/taps/useLiveValue";
import { formatDateTime, formatDuration, formatTime, getDate } from "../../../utils";
import { useIsAccountLocked } from "../../privacy/queries";
import { ClockNotices, OverdueShiftBanner } from "./ClockNotices";
import { ClockPills } from "./ClockPills";
import { useTapHandler } from "./useTapHandler";

/** The user's clock in one row, with its notices: for a screen whose subject is something else. */
export function OwnClockCard(): ReactNode {
  return (
    <QueryState query={useClockQuery()} skeleton={<SkeletonRows count={1} />}>
      {(clock) => (
        <>
          <OverdueShiftBanner clock={clock} />
          <ClockRow clock={clock} />
          <ClockNotices clock={clock} />
        </>
      )}
    </QueryState>
  );
}

function ClockRow({ clock }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const handleTap = useTapHandler(clock);
  const isLocked = useIsAccountLocked();
  const type = getNextTapType(clock.state);
  return (
    <RowContainer style={styles.row}>
      <Stack gap="xs" style={styles.labels}>
        <Row wrap gap="sm">
          <Text variant="rowTitle" color={type === "in" ? "default" : "success"}>
            {t(type === "in" ? "home.off" : "home.working")}
          </Text>
          <ClockPills clock={clock} />
        </Row>
        <ClockSummary clock={clock} />
      </Stack>
      {isLocked ? (
        <Pill tone="warning" label={t("privacy.locked.pill")} />
      ) : (
        <Button
          compact
          label={t(`home.button.${type}`)}
          variant={type === "in" ? "primary" : "tinted"}
          onPress={() => void handleTap()}
          style={styles.button}
        />
      )}
    </RowContainer>
  );
}

function ClockSummary({ clock: { state, getNow } }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const today = useLiveValue(() => getWorkplaceDate(state.status, getNow()));
  const todayMinutes = useLiveValue(() => getTodayMinutes(state, getNow()));
  const timestamp = (state.startedAt ?? state.lastEndedAt)?.timestamp;
  if (!timestamp) return <Text variant="meta">{t("home.figures.noShifts")}</Text>;

  const time =
    getDate(timestamp) === today ? formatTime(timestamp) : formatDateTime(timestamp, "short");
  return (
    <Text variant="meta">
      {state.startedAt
        ? t("home.summary.since", { time, duration: formatDuration(todayMinutes) })
        : t("home.summary.ended", { time })}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  // The button keeps its size beside the labels, and fills the row once it wraps under them.
  labels: { flexGrow: 100, flexBasis: 130 },
  button: { flexGrow: 1 },
});
