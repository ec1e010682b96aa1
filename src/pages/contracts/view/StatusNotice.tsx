import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ContractResponse } from "../../../api/generated/types.gen";
import { Banner } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { useContractsQuery } from "../queries";
import { findLastSent } from "../status";

/** Says why a contract is not the one to sign, and leads to the newest version. */
export function StatusNotice({ contract }: { contract: ContractResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useMembership();
  const latest = findLastSent(useContractsQuery({ membershipId: contract.membershipId }).data);
  const openLatest =
    latest && latest.version > contract.version
      ? {
          label: t("contracts.view.openLatest", { version: latest.version }),
          onPress: () => navigation.navigate("Contract", { contractId: latest.id }),
        }
      : undefined;

  switch (contract.status) {
    case "draft":
      return (
        <Banner
          tone="info"
          message={t("contracts.view.draftNotice", { name: contract.workerName })}
        />
      );
    case "awaiting_worker":
      return !viewer.active && <Banner message={t("contracts.view.formerMemberNotice")} />;
    case "superseded": {
      const key = contract.signedAt ? "supersededSignedNotice" : "supersededNotice";
      return <Banner tone="info" message={t(`contracts.view.${key}`)} action={openLatest} />;
    }
    case "withdrawn":
      return <Banner message={t("contracts.view.withdrawnNotice")} action={openLatest} />;
    case "signed":
      return null;
  }
}
