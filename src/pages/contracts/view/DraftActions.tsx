import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Trash } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "../../../api/errors";
import { deleteContractMutation } from "../../../api/generated/@tanstack/react-query.gen";
import type { ContractResponse } from "../../../api/generated/types.gen";
import { Button, ConfirmSheet, IconButton, Row, showToast } from "../../../components";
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
    <Row wrap>
      <IconButton
        variant="danger"
        icon={Trash}
        label={t("contracts.deleteDraft.action")}
        onPress={() => setOpenSheet("delete")}
      />
      <Button
        variant="tinted"
        label={t("common.edit")}
        onPress={() => navigation.navigate("EditContract", path)}
        style={styles.button}
      />
      <Button
        label={t("contracts.send.action")}
        onPress={() => setOpenSheet("send")}
        style={styles.button}
      />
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
