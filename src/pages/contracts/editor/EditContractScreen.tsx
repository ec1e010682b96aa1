import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ContractPlaceholder } from "../ContractPlaceholder";
import { useContractQuery } from "../queries";
import { ContractEditor } from "./ContractEditor";
import { getDraftValues } from "./values";

type Props = StaticScreenProps<{ contractId: string }>;

export function EditContractScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useContractQuery(route.params.contractId);
  const title = t("contracts.editor.editTitle");

  if (!query.data) return <ContractPlaceholder title={title} query={query} />;
  return (
    <ContractEditor
      title={title}
      membershipId={query.data.membershipId}
      draftId={query.data.id}
      initialValues={getDraftValues(query.data)}
    />
  );
}
