import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type {
  MemberRequirementsResponse,
  RequirementResponse,
} from "../../api/generated/types.gen";
import { ListRow } from "../../components";
import { useMembership } from "../../services/session/AccountProvider";
import { DOCUMENT_ICONS } from "./icons";
import { describeStatus, TONE_BY_STATUS } from "./status";
import { StatusPill } from "./StatusPill";
import { useDraft } from "./upload/drafts";

interface RequirementRowProps {
  member: MemberRequirementsResponse;
  requirement: RequirementResponse;
}

export function RequirementRow({ member, requirement }: RequirementRowProps): ReactNode {
  const { type, status, document } = requirement;
  const { membershipId, today } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canUpload = useMembership().id === membershipId && member.isActive && !type.isArchived;
  const draftPageCount = useDraft(type.id).pages.length;
  const isOwnMissing = canUpload && status === "missing";

  function getSubtitle(): string | undefined {
    if (canUpload && draftPageCount > 0) {
      return t("documents.summary.draft", { count: draftPageCount });
    }
    if (isOwnMissing) return t("documents.summary.missingOwn");
    if (status === "submitted" && document?.expiresAt === null) {
      return t("documents.summary.noExpiryWithPages", { count: document.pageKeys.length });
    }
    return describeStatus(status, document?.expiresAt ?? null, today);
  }

  function openRequirement(): void {
    if (isOwnMissing) navigation.navigate("AddDocument", { typeId: type.id });
    else navigation.navigate("Document", { typeId: type.id, membershipId });
  }

  return (
    <ListRow
      icon={DOCUMENT_ICONS[type.icon]}
      tone={TONE_BY_STATUS[status]}
      title={type.name}
      subtitle={getSubtitle()}
      status={<StatusPill status={status} />}
      onPress={openRequirement}
    />
  );
}
