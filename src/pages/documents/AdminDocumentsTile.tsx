import { useNavigation } from "@react-navigation/native";
import { Personalcard } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../components";
import { useOverviewQuery } from "./queries";
import { countWithStatus, summarizeCounts } from "./status";

/** The badge counts the workplace's expired and expiring documents. */
export function AdminDocumentsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useOverviewQuery();
  const requirements = data?.members.flatMap((member) => member.requirements) ?? [];
  const renewalCount = countWithStatus(requirements, "expired", "expiring");

  function getStatus(): string {
    if (!data) return t("documents.count.unknown");
    if (data.types.length === 0) return t("documents.count.noRules");
    if (renewalCount > 0) return t("documents.count.renewals", { count: renewalCount });
    return summarizeCounts(requirements);
  }

  return (
    <Tile
      icon={Personalcard}
      tone="warning"
      title={t("documents.title")}
      status={getStatus()}
      badgeCount={renewalCount}
      onPress={() => navigation.navigate("DocumentOverview")}
    />
  );
}
