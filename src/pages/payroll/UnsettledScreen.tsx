import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import {
  Clock,
  CloudCross,
  Danger,
  type Icon,
  Moneys,
  TickCircle,
  Timer1,
} from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { UnsettledItemResponse, UnsettledType } from "../../api/generated/types.gen";
import { EmptyState, Header, ListRow, ListScreen, SectionTitle, Stack } from "../../components";
import type { Tone } from "../../theme";
import { formatDate, formatMonth } from "../../utils";
import { usePayrollQuery } from "./usePayrollQuery";

const APPEARANCE_BY_TYPE: Record<UnsettledType, { icon: Icon; tone: Tone }> = {
  pending_correction: { icon: Clock, tone: "info" },
  open_shift: { icon: Timer1, tone: "danger" },
  missing_rate: { icon: Moneys, tone: "warning" },
  flagged_shift: { icon: Timer1, tone: "warning" },
  tap_conflict: { icon: Danger, tone: "warning" },
  offline_shift: { icon: CloudCross, tone: "neutral" },
};

/** What is unsettled in a month, with what blocks closing first. Each row opens its fix. */
export function UnsettledScreen({ route }: StaticScreenProps<{ month: string }>): ReactNode {
  const { month } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePayrollQuery(month);
  const items = query.data?.unsettledItems.map((item, index, allItems) => ({
    ...item,
    key: String(index),
    startsSection: item.blocksClosing !== allItems[index - 1]?.blocksClosing,
  }));

  function getSectionTitle({ blocksClosing }: UnsettledItemResponse): string {
    if (!blocksClosing) return t("payroll.unsettled.advisory");
    return t(query.data?.closedAt ? "payroll.unsettled.waiting" : "payroll.unsettled.blocking");
  }

  return (
    <ListScreen
      header={<Header title={t("payroll.unsettled.title")} status={formatMonth(month)} />}
      query={query}
      items={items}
      getKey={(item) => item.key}
      renderItem={(item) => (
        <Stack>
          {item.startsSection && <SectionTitle title={getSectionTitle(item)} />}
          <UnsettledRow item={item} />
        </Stack>
      )}
      empty={
        <EmptyState
          icon={TickCircle}
          tone="success"
          title={t("payroll.unsettled.emptyTitle")}
          message={t("payroll.unsettled.emptyMessage", { month: formatDate(month, "month") })}
          action={{
            variant: "tinted",
            label: t("payroll.unsettled.back"),
            onPress: () => navigation.goBack(),
          }}
        />
      }
    />
  );
}

function UnsettledRow({ item }: { item: UnsettledItemResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, membershipId, displayName, date } = item;
  const label = t(`payroll.unsettled.types.${type}`);
  const isAboutRate = type === "missing_rate";
  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[type]}
      title={displayName}
      subtitle={
        isAboutRate
          ? label
          : t("payroll.unsettled.item", { label, date: formatDate(date, "weekdayShort") })
      }
      onPress={() =>
        isAboutRate
          ? navigation.navigate("RateForm", { membershipId })
          : navigation.navigate("DayDetail", { date, membershipId })
      }
    />
  );
}
