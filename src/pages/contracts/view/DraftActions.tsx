import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Trash } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { deleteContractMutation } from "../../../api/generated/@tanstack/react-query.gen";
import type { ContractResponse } from "../../../api/generated/types.gen";
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  IconButton,
  Row,
  showToast,
  Stack,
} from "../../../components";
import { CONTRACT_TAGS } from "../queries";
import { SendSheet } from "../SendSheet";

export function DraftActions({ draft }: { draft: ContractResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"send" | "delete" | null>(null);
  const path = { contractId: draft.id };

  const deleteDraft = useMutation({
    ...deleteContractMutation(),
    meta: { invalidateTags: CONTRACT_TAGS },
    onSuccess: () => {
      setOpenSheet(null);
      showToast({ title: t("contracts.deleteDraft.doneToast") });
      navigation.goBack();
    },
  });

  return (
    <Row>
      <IconButton
        variant="danger"
        icon={Trash}
        label={t("contracts.deleteDraft.action")}
        onPress={() => setOpenSheet("delete")}
      />
      <Stack fill>
        <ButtonRow>
          <Button
            variant="tinted"
            label={t("common.edit")}
            onPress={() => navigation.navigate("EditContract", path)}
          />
          <Button label={t("contracts.send.action")} onPress={() => setOpenSheet("send")} />
        </ButtonRow>
      </Stack>
      <SendSheet draft={draft} visible={openSheet === "send"} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        destructive
        visible={openSheet === "delete"}
        title={t("contracts.deleteDraft.title")}
        message={t("contracts.deleteDraft.message")}
        confirmLabel={t("common.delete")}
        busy={deleteDraft.isPending}
        error={deleteDraft.error && getErrorMessage(deleteDraft.error)}
        onConfirm={() => deleteDraft.mutate({ path })}
        onClose={() => {
          deleteDraft.reset();
          setOpenSheet(null);
        }}
      />
    </Row>
  );
}
