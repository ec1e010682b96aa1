import { useNavigation } from "@react-navigation/native";
import { Edit2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../components";
import { useContractSummary } from "./queries";
import { describeSummary } from "./status";

export function AdminContractsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useContractSummary();
  return (
    <Tile
      icon={Edit2}
      tone="info"
      title={t("contracts.title")}
      status={summary ? describeSummary(summary) : t("contracts.tile.unknown")}
      badgeCount={summary?.proposedCount}
      onPress={() => navigation.navigate("Contracts")}
    />
  );
}
