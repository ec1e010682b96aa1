import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { Camera } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type {
  MemberRequirementsResponse,
  RequirementResponse,
} from "../../../api/generated/types.gen";
import { invalidateTags } from "../../../api/queryClient";
import { Button, Card, EmptyState, Header, Screen } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { DOCUMENT_ICONS } from "../icons";
import { DOCUMENT_TAGS, useRequirementsQuery } from "../queries";
import { needsAction } from "../status";
import { UnavailableDocument } from "../UnavailableDocument";
import { useDraft } from "../upload/drafts";
import { CurrentDocument } from "./CurrentDocument";
import { DocumentActions } from "./DocumentActions";
import { EarlierSubmissions } from "./EarlierSubmissions";
import { StatusNotice } from "./StatusNotice";

function AddButton({ requirement }: { requirement: RequirementResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typeId = requirement.type.id;
  const hasDraft = useDraft(typeId).pages.length > 0;
  const action = requirement.document ? "renew" : "add";
  return (
    <Button
      icon={Camera}
      variant={hasDraft || needsAction(requirement) ? "primary" : "tinted"}
      label={t(`documents.detail.${hasDraft ? "resume" : action}`)}
      onPress={() => navigation.navigate("AddDocument", { typeId })}
    />
  );
}

interface RequirementDetailProps {
  member: MemberRequirementsResponse;
  requirement: RequirementResponse;
}

function RequirementDetail({ member, requirement }: RequirementDetailProps): ReactNode {
  const { type, status, document } = requirement;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id, workplace } = useMembership();
  const isOwn = id === member.membershipId;
  const canUpload = isOwn && member.isActive && !type.isArchived;

  return (
    <Screen
      header={<Header title={type.name} status={isOwn ? workplace.name : member.displayName} />}
      footer={canUpload && <AddButton requirement={requirement} />}
      onRefresh={() => invalidateTags(queryClient, DOCUMENT_TAGS)}
    >
      <StatusNotice requirement={requirement} today={member.today} isOwn={isOwn} />
      {document ? (
        <CurrentDocument document={document} status={status} />
      ) : (
        <Card>
          <EmptyState
            icon={DOCUMENT_ICONS[type.icon]}
            tone="neutral"
            title={t("documents.detail.missing.title")}
            message={t(`documents.detail.missing.${isOwn ? "own" : "member"}`, {
              name: member.displayName,
            })}
          />
        </Card>
      )}
      {member.isActive && !type.isArchived && (
        <DocumentActions member={member} requirement={requirement} />
      )}
      {document && <EarlierSubmissions currentDocument={document} />}
    </Screen>
  );
}

/** One member's document of one type. Without `membershipId`, the user's own. */
export function DocumentScreen({
  route,
}: StaticScreenProps<{ typeId: string; membershipId?: string }>): ReactNode {
  const { t } = useTranslation();
  const ownMembershipId = useMembership().id;
  const { typeId, membershipId = ownMembershipId } = route.params;
  const query = useRequirementsQuery(membershipId);
  const requirement = query.data?.items.find(({ type }) => type.id === typeId);
  if (query.data && requirement) {
    return <RequirementDetail member={query.data} requirement={requirement} />;
  }
  return (
    <Screen header={<Header title={t("documents.untitled")} />}>
      <UnavailableDocument query={query} />
    </Screen>
  );
}
