import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Avatar, ListRow } from "../../../components";
import { describeStatus } from "../status";
import { StatusPill } from "../StatusPill";
import type { TypeMember } from "./typeMembers";

export function TypeMemberRow({ member, today }: { member: TypeMember; today: string }): ReactNode {
  const navigation = useNavigation();
  const { typeId, membershipId, displayName, status, expiresAt } = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={describeStatus(status, expiresAt, today)}
      status={<StatusPill status={status} />}
      onPress={() => navigation.navigate("Document", { typeId, membershipId })}
    />
  );
}
