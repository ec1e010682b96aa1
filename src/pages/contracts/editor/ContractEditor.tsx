import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { ContractResponse } from "../../../api/generated/types.gen";
import {
  Button,
  ButtonRow,
  FormError,
  Header,
  Screen,
  showToast,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { SendSheet } from "../SendSheet";
import { OpenProposals } from "./OpenProposals";
import { SpecialTermsEditor } from "./SpecialTermsEditor";
import { PartyFields, TermFields } from "./TermFields";
import { useSaveDraft } from "./useSaveDraft";
import {
  buildContractUpdate,
  createValidationSchema,
  SERVER_FIELD_NAMES,
  type ContractValues,
} from "./values";

/** `draftId` and `initialValues` are read on the first render only. */
interface ContractEditorProps {
  title: string;
  membershipId: string;
  draftId?: string;
  initialValues: ContractValues;
}

/** Each saves the draft first. */
type EditorAction = "save" | "preview" | "send";

export function ContractEditor(props: ContractEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workplace } = useMembership();
  const saveDraft = useSaveDraft(props.membershipId, props.draftId);
  const [savedValues, setSavedValues] = useState(props.initialValues);
  const [savedDraft, setSavedDraft] = useState<ContractResponse | null>(null);
  const [action, setAction] = useState<EditorAction>("save");
  const [isConfirmingSend, setIsConfirmingSend] = useState(false);

  const form = useForm<ContractValues>({
    initialValues: savedValues,
    validationSchema: createValidationSchema(workplace),
    serverFieldNames: SERVER_FIELD_NAMES,
    async onSubmit(values) {
      const draft = await saveDraft(buildContractUpdate(values, workplace));
      Keyboard.dismiss();
      setSavedValues(values);
      setSavedDraft(draft);
      if (action === "save") showToast({ title: t("contracts.editor.savedToast") });
      if (action === "preview") showContract(draft.id);
      if (action === "send") setIsConfirmingSend(true);
    },
  });
  const guard = useUnsavedChanges(JSON.stringify(form.values) !== JSON.stringify(savedValues));

  /** Returns to the contract screen that opened the editor, or takes the editor's position. */
  function showContract(contractId: string): void {
    guard.allowLeaving();
    const isOverContract = navigation.getState()?.routes.at(-2)?.name === "Contract";
    const navigate = isOverContract ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(navigate("Contract", { contractId }));
  }

  function getActionProps(name: EditorAction): { onPress: () => void; busy: boolean } {
    return {
      busy: form.isSubmitting && action === name,
      onPress: () => {
        if (form.isSubmitting) return;
        setAction(name);
        form.submit();
      },
    };
  }

  return (
    <Screen
      header={
        <Header
          title={props.title}
          status={t("contracts.view.forWorker", { name: savedValues.workerName })}
          trailing={
            <Button compact variant="tinted" label={t("common.save")} {...getActionProps("save")} />
          }
        />
      }
      footer={
        <>
          <FormError form={form} />
          <ButtonRow>
            <Button
              variant="tinted"
              label={t("contracts.editor.preview")}
              {...getActionProps("preview")}
            />
            <Button label={t("contracts.send.action")} {...getActionProps("send")} />
          </ButtonRow>
        </>
      }
    >
      <OpenProposals form={form} membershipId={props.membershipId} />
      <TermFields form={form} />
      <SpecialTermsEditor form={form} />
      <PartyFields form={form} />
      {savedDraft && (
        <SendSheet
          draft={savedDraft}
          visible={isConfirmingSend}
          onClose={() => setIsConfirmingSend(false)}
          onSent={() => showContract(savedDraft.id)}
        />
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
