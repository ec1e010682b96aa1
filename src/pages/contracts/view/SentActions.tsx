import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { withdrawContractMutation } from "../../../api/generated/@tanstack/react-query.gen";
import type { ContractResponse } from "../../../api/generated/types.gen";
import { Button, ButtonRow, ConfirmSheet, showToast } from "../../../components";
import { storeContract } from "../queries";

interface SentActionsProps {
  contract: ContractResponse;
  canCreateVersion: boolean;
}

export function SentActions({ contract, canCreateVersion }: SentActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const { membershipId, version, workerName } = contract;

  const withdraw = useMutation({
    ...withdrawContractMutation(),
    onSuccess: (withdrawnContract) => {
      setIsConfirming(false);
      storeContract(queryClient, withdrawnContract);
      showToast({ title: t("contracts.withdraw.doneToast") });
    },
  });

  return (
    <>
      <ButtonRow>
        {contract.status === "awaiting_worker" && (
          <Button
            variant="danger"
            label={t("contracts.withdraw.action")}
            onPress={() => setIsConfirming(true)}
          />
        )}
        {canCreateVersion && (
          <Button
            variant={contract.status === "signed" ? "tinted" : "primary"}
            label={t("contracts.newVersion")}
            onPress={() => navigation.navigate("NewContract", { membershipId })}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t("contracts.withdraw.title", { version })}
        message={t("contracts.withdraw.message", { name: workerName })}
        confirmLabel={t("contracts.withdraw.confirm")}
        busy={withdraw.isPending}
        error={withdraw.error && getErrorMessage(withdraw.error)}
        onConfirm={() => withdraw.mutate({ path: { contractId: contract.id } })}
        onClose={() => {
          withdraw.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}
