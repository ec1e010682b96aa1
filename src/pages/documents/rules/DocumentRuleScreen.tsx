import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createDocumentType, updateDocumentType } from "../../../api/generated/sdk.gen";
import type { DocumentIcon, DocumentTypeResponse } from "../../../api/generated/types.gen";
import {
  Banner,
  Card,
  Chip,
  ChipGroup,
  Field,
  FormError,
  FormTextField,
  Header,
  Screen,
  showToast,
  SubmitButton,
  UnsavedChangesSheet,
  useForm,
  useUnsavedChanges,
  type Form,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { DOCUMENT_ICONS } from "../icons";
import { useDocumentTypesQuery } from "../queries";
import { UnavailableDocument } from "../UnavailableDocument";
import { useDocumentMutation } from "../useDocumentMutation";
import { ArchiveRow } from "./ArchiveRow";
import {
  BLANK_RULE,
  formatRuleValues,
  parseRuleValues,
  ruleSchema,
  type Rule,
  type RuleValues,
} from "./ruleValues";

const ICON_NAMES = Object.keys(DOCUMENT_ICONS) as DocumentIcon[];

function RuleFields({ form }: { form: Form<RuleValues> }): ReactNode {
  const { t } = useTranslation();
  const { renewalDays, reminderLeadDays } = parseRuleValues(form.values);
  const dayProps = {
    form,
    keyboardType: "number-pad",
    suffix: t("documents.ruleForm.days"),
  } as const;
  return (
    <>
      <Card gap="lg">
        <FormTextField
          form={form}
          name="name"
          label={t("documents.ruleForm.name")}
          placeholder={t("documents.ruleForm.namePlaceholder")}
        />
        <Field label={t("documents.ruleForm.icon")}>
          <ChipGroup>
            {ICON_NAMES.map((name) => (
              <Chip
                key={name}
                icon={DOCUMENT_ICONS[name]}
                label={t(`documents.ruleForm.icons.${name}`)}
                selected={name === form.values.icon}
                onPress={() => void form.setFieldValue("icon", name)}
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
      <Card gap="lg">
        <FormTextField
          {...dayProps}
          name="renewalDays"
          label={t("documents.ruleForm.renewalDays")}
          hint={t("documents.ruleForm.renewalHint")}
        />
        <FormTextField
          {...dayProps}
          name="reminderLeadDays"
          label={t("documents.ruleForm.leadDays")}
          hint={t("documents.ruleForm.leadHint")}
        />
        {renewalDays !== null && reminderLeadDays >= renewalDays && (
          <Banner message={t("documents.ruleForm.leadWarning")} />
        )}
      </Card>
    </>
  );
}

interface RuleFormProps {
  initialRule: Rule;
  /** The stored rule, unless the form creates one. */
  type?: DocumentTypeResponse;
}

function RuleForm({ initialRule, type }: RuleFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workplaceId } = useMembership();
  const saving = useDocumentMutation((body: Rule) =>
    type
      ? updateDocumentType({ path: { typeId: type.id }, body })
      : createDocumentType({ query: { workplaceId }, body }),
  );
  const form = useForm({
    initialValues: formatRuleValues(initialRule),
    validationSchema: ruleSchema,
    async onSubmit(values) {
      await saving.mutateAsync(parseRuleValues(values));
      showToast({ type: "success", title: t("common.saved") });
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChanges(form.dirty);

  return (
    <Screen
      header={
        <Header
          title={t(type ? "documents.ruleForm.editTitle" : "documents.ruleForm.newTitle")}
          status={type?.isArchived ? t("documents.rules.archived") : undefined}
        />
      }
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={t("common.save")} />
        </>
      }
    >
      <RuleFields form={form} />
      {type && <ArchiveRow type={type} />}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

/** Edits the rule `typeId`, or creates one that starts from `suggestion`. */
export function DocumentRuleScreen({
  route,
}: StaticScreenProps<{ typeId?: string; suggestion?: Rule }>): ReactNode {
  const { typeId, suggestion = BLANK_RULE } = route.params;
  const { t } = useTranslation();
  const query = useDocumentTypesQuery();
  const type = query.data?.find(({ id }) => id === typeId);
  if (!typeId || type) return <RuleForm initialRule={type ?? suggestion} type={type} />;
  return (
    <Screen header={<Header title={t("documents.ruleForm.editTitle")} />}>
      <UnavailableDocument query={query} />
    </Screen>
  );
}
