import { useNavigation } from "@react-navigation/native";
import { Edit2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { useContractsQuery } from "./queries";
import { describeStatus, findLastSent } from "./status";

/** The row of a member's page that opens their contracts. */
export function MemberContractsRow({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useMembership();
  const { data } = useContractsQuery({ membershipId });
  const contract = findLastSent(data) ?? data?.[0];
  const subtitle = contract
    ? t("contracts.tile.versionAndStatus", {
        version: contract.version,
        status: describeStatus(contract, viewer).label,
      })
    : data && t("contracts.tile.none");

  return (
    <ListRow
      icon={Edit2}
      tone="info"
      title={t("contracts.title")}
      subtitle={subtitle}
      onPress={() => navigation.navigate("MemberContracts", { membershipId })}
    />
  );
}
