import { useNavigation } from "@react-navigation/native";
import { DocumentText } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ContractResponse } from "../../api/generated/types.gen";
import { Avatar, ListRow, Pill } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { describeMainEvent, describeStatus } from "./status";

interface ContractRowProps {
  contract: ContractResponse;
  /** For a list that mixes the contracts of several members. */
  showsWorker?: boolean;
}

export function ContractRow({ contract, showsWorker = false }: ContractRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = describeStatus(contract, useMembership());
  const { version, workerName } = contract;
  const event = describeMainEvent(contract);

  return (
    <ListRow
      icon={DocumentText}
      tone={status.tone}
      leading={showsWorker ? <Avatar name={workerName} /> : undefined}
      title={showsWorker ? workerName : t("contracts.versionTitle", { version })}
      subtitle={showsWorker ? t("contracts.list.versionAndEvent", { version, event }) : event}
      status={<Pill {...status} />}
      onPress={() => navigation.navigate("Contract", { contractId: contract.id })}
    />
  );
}
