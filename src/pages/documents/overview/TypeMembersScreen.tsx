import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, ListScreen } from "../../../components";
import { useOverviewQuery } from "../queries";
import { getProgress } from "../status";
import { UnavailableDocument } from "../UnavailableDocument";
import { TypeMemberRow } from "./TypeMemberRow";
import { listTypeMembers } from "./typeMembers";

export function TypeMembersScreen({ route }: StaticScreenProps<{ typeId: string }>): ReactNode {
  const { typeId } = route.params;
  const { t } = useTranslation();
  const query = useOverviewQuery();
  const { data } = query;
  const type = data?.types.find(({ id }) => id === typeId);
  const members = data && listTypeMembers(data, typeId);

  return (
    <ListScreen
      grouped
      header={
        <Header
          title={type?.name ?? t("documents.untitled")}
          status={type && members && t("documents.progress", getProgress(members))}
        />
      }
      query={query}
      items={members}
      getKey={({ membershipId }) => membershipId}
      renderItem={(member) => <TypeMemberRow member={member} today={data?.today ?? ""} />}
      empty={<UnavailableDocument query={query} />}
    />
  );
}
