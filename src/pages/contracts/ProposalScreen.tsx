import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { createContractProposal } from "../../api/generated/sdk.gen";
import type { ProposalType } from "../../api/generated/types.gen";
import {
  Card,
  FormError,
  FormTextField,
  Header,
  Screen,
  SegmentedControl,
  showToast,
  SubmitButton,
  Text,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
} from "../../components";
import { useIdempotencyKey } from "../../hooks/useIdempotencyKey";
import { i18n } from "../../i18n";
import { createTextSchema } from "../../utils";
import { MAX_SPECIAL_TERM_LENGTH } from "./limits";
import { storeContract } from "./queries";

const PROPOSAL_TYPES: ProposalType[] = ["special_term", "change"];

const validationSchema = object({
  text: createTextSchema({
    maxLength: MAX_SPECIAL_TERM_LENGTH,
    requiredMessage: () => i18n.t("contracts.proposals.textRequired"),
  }),
});

export function ProposalScreen({ route }: StaticScreenProps<{ contractId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const addIdempotencyKey = useIdempotencyKey();

  const form = useForm<{ type: ProposalType; text: string }>({
    initialValues: { type: "special_term", text: "" },
    validationSchema,
    async onSubmit(values) {
      const { data } = await createContractProposal({
        path: route.params,
        body: addIdempotencyKey(values),
      });
      storeContract(queryClient, data);
      showToast({ title: t("contracts.proposals.sentToast") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const { type, text } = form.values;
  const guard = useUnsavedChanges(text.trim() !== "");

  return (
    <Screen
      header={<Header title={t("contracts.proposals.start")} />}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={t("contracts.proposals.send")} />
        </>
      }
    >
      <SegmentedControl
        options={PROPOSAL_TYPES.map((value) => ({
          value,
          label: t(`contracts.proposals.types.${value}`),
        }))}
        value={type}
        onChange={(value) => void form.setFieldValue("type", value)}
      />
      <Card>
        <FormTextField
          form={form}
          name="text"
          multiline
          label={t(`contracts.proposals.labels.${type}`)}
          placeholder={t(`contracts.proposals.placeholders.${type}`)}
          characterLimit={MAX_SPECIAL_TERM_LENGTH}
        />
        <Text variant="meta">{t("contracts.proposals.hint")}</Text>
      </Card>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
