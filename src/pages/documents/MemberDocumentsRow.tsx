import { useNavigation } from "@react-navigation/native";
import { Personalcard } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components";
import { useRequirementsQuery } from "./queries";
import { describeCounts } from "./status";

/** The row of a member's page that opens their documents. */
export function MemberDocumentsRow({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRequirementsQuery(membershipId);
  return (
    <ListRow
      icon={Personalcard}
      tone="warning"
      title={t("documents.title")}
      subtitle={data?.isActive ? describeCounts(data.items) : undefined}
      onPress={() => navigation.navigate("MemberDocuments", { membershipId })}
    />
  );
}
