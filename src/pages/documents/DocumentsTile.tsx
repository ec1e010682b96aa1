import { useNavigation } from "@react-navigation/native";
import { Personalcard } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { useRequirementsQuery } from "./queries";
import { needsAction, summarizeCounts } from "./status";

/** A worker's shortcut to their documents, with the renewal badge. */
export function DocumentsTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRequirementsQuery(useMembership().id);
  return (
    <Tile
      icon={Personalcard}
      tone="warning"
      title={t("documents.title")}
      status={data ? summarizeCounts(data.items) : t("documents.count.unknown")}
      badgeCount={data?.items.filter(needsAction).length}
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Files", params: { section: "documents" } })
      }
    />
  );
}
