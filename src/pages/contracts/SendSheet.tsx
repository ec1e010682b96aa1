import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../../api/ApiError";
import { getErrorMessage } from "../../api/errors";
import { sendContractMutation } from "../../api/generated/@tanstack/react-query.gen";
import type { ContractResponse } from "../../api/generated/types.gen";
import { Banner, ConfirmSheet, showToast } from "../../components";
import { i18n } from "../../i18n";
import { useMembership } from "../../services/session/AccountProvider";
import { formatDate, getToday } from "../../utils";
import { storeContract, useContractsQuery } from "./queries";

const UNPRINTABLE_KEY_BY_FIELD: Partial<
  Record<string, "employerName" | "workerName" | "duties" | "sentByName">
> = {
  employerName: "employerName",
  workerName: "workerName",
  "fields.duties": "duties",
  sentByName: "sentByName",
};

function describeSendError(error: unknown): string {
  if (!hasErrorCode(error, "unsupported_characters")) return getErrorMessage(error);
  const { field = "", characters = "" } = error.details;
  // Every other field is "specialTerms.<index>".
  const key = UNPRINTABLE_KEY_BY_FIELD[field] ?? "specialTerm";
  const number = Number(field.split(".")[1]) + 1;
  return i18n.t(`contracts.send.unprintable.${key}`, { characters, number });
}

function describeSuperseded(draft: ContractResponse, versions?: ContractResponse[]): string | null {
  if (!versions) return draft.version > 1 ? i18n.t("contracts.send.supersedesEarlier") : null;
  const current = versions.find(
    ({ id, status }) => id !== draft.id && (status === "signed" || status === "awaiting_worker"),
  );
  if (!current) return null;
  const { version, signedAt } = current;
  return signedAt
    ? i18n.t("contracts.send.supersedesSigned", { version, date: formatDate(signedAt) })
    : i18n.t("contracts.send.supersedesUnsigned", { version });
}

interface SendSheetProps {
  draft: ContractResponse;
  visible: boolean;
  onClose: () => void;
  onSent?: () => void;
}

export function SendSheet({ draft, visible, onClose, onSent }: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { utcOffsetMinutes } = useMembership().workplace;
  const versions = useContractsQuery({ membershipId: draft.membershipId }).data;
  const supersededMessage = describeSuperseded(draft, versions);
  const { startDate } = draft.fields;

  const send = useMutation({
    ...sendContractMutation(),
    onSuccess: (contract) => {
      onClose();
      storeContract(queryClient, contract);
      showToast({ title: t("contracts.send.sentToast") });
      onSent?.();
    },
  });

  return (
    <ConfirmSheet
      visible={visible}
      title={t("contracts.send.title", { version: draft.version, name: draft.workerName })}
      message={t("contracts.send.message")}
      confirmLabel={t("contracts.send.confirm")}
      busy={send.isPending}
      error={send.error && describeSendError(send.error)}
      onConfirm={() => send.mutate({ path: { contractId: draft.id } })}
      onClose={() => {
        send.reset();
        onClose();
      }}
    >
      {supersededMessage ? <Banner tone="info" message={supersededMessage} /> : null}
      {startDate < getToday(utcOffsetMinutes) && (
        <Banner message={t("contracts.send.backdated", { date: formatDate(startDate) })} />
      )}
    </ConfirmSheet>
  );
}
