import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CorrectionResponse } from "../../api/generated/types.gen";
import { Avatar, Card, Pressable, RowContent } from "../../components";
import { useToday } from "../../services/taps/useClock";
import { sizes } from "../../theme";
import { formatDate, formatRelativeDays, getDate } from "../../utils";
import { CorrectionDetails } from "./CorrectionDetails";
import { StatusPill } from "./StatusPill";

/** A request in the admin's list. Its heading opens the day, which shows the taps behind it. */
export function CorrectionCard({ correction }: { correction: CorrectionResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { displayName: name, membershipId, date, type, status, createdAt } = correction;
  const isPending = status === "pending";
  const dateLabel = formatDate(date, "weekdayShort");
  const when = formatRelativeDays(getDate(createdAt), today);
  const subtitle = isPending
    ? t(`corrections.list.subtitle.${type}`, { date: dateLabel, when })
    : dateLabel;

  return (
    <Card>
      <Pressable
        aria-label={t("corrections.list.openDay", { name, subtitle })}
        feedback="opacity"
        onPress={() => navigation.navigate("DayDetail", { membershipId, date })}
        style={styles.heading}
      >
        <RowContent
          leading={<Avatar name={name} />}
          title={name}
          subtitle={subtitle}
          status={!isPending && <StatusPill status={status} />}
        />
      </Pressable>
      <CorrectionDetails correction={correction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
