import { useNavigation } from "@react-navigation/native";
import { Clock } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../components";
import { useCorrectionsQuery } from "./queries";

export function CorrectionsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useCorrectionsQuery("pending");

  function getStatus(): string {
    if (!data) return t("home.review");
    const count = data.pendingCount;
    return count === 0 ? t("corrections.nonePending") : t("corrections.pendingCount", { count });
  }

  return (
    <Tile
      icon={Clock}
      title={t("corrections.title")}
      status={getStatus()}
      badgeCount={data?.decidableCount}
      onPress={() => navigation.navigate("Corrections")}
    />
  );
}
