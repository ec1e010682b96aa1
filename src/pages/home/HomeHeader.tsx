import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar, Header, Row, Text } from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";
import { useToday } from "../../services/taps/useClock";
import { sizes, spacing, useCompactLayout } from "../../theme";
import { formatDate, getGreetingName } from "../../utils";
import { NotificationBell } from "../notifications/NotificationBell";
import { PickerChip } from "../picker/PickerChip";
import { WorkplaceSwitcher } from "../workplaces/WorkplaceSwitcher";

/** The `header` of the worker's and the admin's Home. */
export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  return (
    <Header
      title={t("home.greeting", { name: getGreetingName(displayName) })}
      leading={<Avatar name={displayName} size={52} />}
      status={<WorkplaceSwitcher />}
      trailing={<NotificationBell />}
    />
  );
}

/** The first row of both Homes. */
export function HomeDateRow(): ReactNode {
  const today = useToday();
  const isCompact = useCompactLayout();
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.dateRow}>
      <Text variant="label" color="secondary">
        {formatDate(today, isCompact ? "weekdayShort" : "weekdayLong")}
      </Text>
      <PickerChip />
    </Row>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    minHeight: sizes.touchTarget,
    alignContent: "center",
    marginVertical: -spacing.xs,
    paddingLeft: spacing.xs,
  },
});
