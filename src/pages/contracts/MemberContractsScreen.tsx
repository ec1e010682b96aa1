import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { Add, DocumentText } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Header, ListScreen } from "../../components";
import { ContractRow } from "./ContractRow";
import { useContractsQuery } from "./queries";
import { sortByVersion } from "./status";
import { useContractMembers } from "./useContractMembers";

type Props = StaticScreenProps<{ membershipId: string }>;

export function MemberContractsScreen({ route }: Props): ReactNode {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useContractsQuery({ membershipId });
  const { members, canManage } = useContractMembers();
  const member = members.find(({ id }) => id === membershipId);
  const isWithoutDraft = query.data?.every(({ status }) => status !== "draft");
  const canCreate = member?.active && canManage(membershipId) && isWithoutDraft;
  const emptyKey = member?.active === false ? "former" : canCreate ? "member" : "own";

  return (
    <ListScreen
      header={<Header title={t("contracts.title")} status={member?.displayName} />}
      query={query}
      items={query.data && sortByVersion(query.data)}
      getKey={({ id }) => id}
      renderItem={(contract) => <ContractRow contract={contract} />}
      empty={
        <EmptyState
          icon={DocumentText}
          title={t(`contracts.list.empty.${emptyKey}.title`)}
          message={t(`contracts.list.empty.${emptyKey}.message`)}
        />
      }
      footer={
        canCreate && (
          <Button
            icon={Add}
            label={t(query.data?.length ? "contracts.newVersion" : "contracts.newContract")}
            onPress={() => navigation.navigate("NewContract", { membershipId })}
          />
        )
      }
    />
  );
}
