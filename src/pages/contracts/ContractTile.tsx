import { useNavigation } from "@react-navigation/native";
import { Edit2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tile } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { useContractsQuery } from "./queries";
import { canSign, describeStatus, findLastSent } from "./status";

/** A worker's shortcut to their newest contract. */
export function ContractTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const { data } = useContractsQuery({ membershipId: membership.id });
  const contract = findLastSent(data);

  if (!contract) {
    return (
      <Tile
        icon={Edit2}
        tone="info"
        title={t("contracts.untitled")}
        status={t(data ? "contracts.tile.none" : "contracts.tile.unknown")}
        onPress={() => navigation.navigate("MemberContracts", { membershipId: membership.id })}
      />
    );
  }
  return (
    <Tile
      icon={Edit2}
      tone="info"
      title={t("contracts.untitled")}
      status={describeStatus(contract, membership).label}
      badgeCount={canSign(contract, membership) ? 1 : 0}
      onPress={() => navigation.navigate("Contract", { contractId: contract.id })}
    />
  );
}
