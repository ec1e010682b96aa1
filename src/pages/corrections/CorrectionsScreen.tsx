import { useNavigation } from "@react-navigation/native";
import { Clock, TickCircle } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Header, ListScreen, SegmentedControl } from "../../components";
import { CorrectionCard } from "./CorrectionCard";
import { CorrectionsSkeleton } from "./CorrectionsSkeleton";
import { type CorrectionFilter, useCorrectionsQuery } from "./queries";

const FILTERS = ["pending", "decided"] as const;

export function CorrectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<CorrectionFilter>("pending");
  // Both lists load at once, so that switching between them does not wait.
  const queries = {
    pending: useCorrectionsQuery("pending"),
    decided: useCorrectionsQuery("decided"),
  };
  const count = queries.pending.data?.decidableCount;
  const status =
    count === 0
      ? t("corrections.list.noneWaiting")
      : count && t("corrections.list.waiting", { count });

  const emptyState =
    filter === "pending" ? (
      <EmptyState
        icon={TickCircle}
        tone="success"
        title={t("corrections.list.empty.pending.title")}
        message={t("corrections.list.empty.pending.message")}
        action={{
          variant: "tinted",
          label: t("corrections.list.openWorkers"),
          onPress: () => navigation.navigate("Tabs", { screen: "Workers" }, { pop: true }),
        }}
      />
    ) : (
      <EmptyState
        icon={Clock}
        title={t("corrections.list.empty.decided.title")}
        message={t("corrections.list.empty.decided.message")}
        action={{
          variant: "tinted",
          label: t("corrections.list.openPending"),
          onPress: () => setFilter("pending"),
        }}
      />
    );

  return (
    <ListScreen
      header={
        <>
          <Header title={t("corrections.title")} status={status} />
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`corrections.list.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      query={queries[filter]}
      items={queries[filter].data?.items}
      getKey={(correction) => correction.id}
      renderItem={(correction) => <CorrectionCard correction={correction} />}
      skeleton={<CorrectionsSkeleton />}
      empty={emptyState}
    />
  );
}
