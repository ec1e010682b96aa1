import { MinusCirlce } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { addDocumentExemption, removeDocumentExemption } from "../../../api/generated/sdk.gen";
import type {
  MemberRequirementsResponse,
  RequirementResponse,
} from "../../../api/generated/types.gen";
import { RowGroup, SwitchRow, showErrorToast } from "../../../components";
import { useIsActiveAdmin } from "../../../routes/conditions";
import { useMembership } from "../../../services/session/AccountProvider";
import { useDocumentMutation } from "../useDocumentMutation";
import { ExpiryRow } from "./ExpiryRow";
import { ResubmissionRow } from "./ResubmissionRow";

interface DocumentActionsProps {
  member: MemberRequirementsResponse;
  requirement: RequirementResponse;
}

function ExemptionRow({ member, requirement }: DocumentActionsProps): ReactNode {
  const { t } = useTranslation();
  const path = { typeId: requirement.type.id, membershipId: member.membershipId };
  const exemption = useDocumentMutation((isExempt: boolean) =>
    isExempt ? addDocumentExemption({ path }) : removeDocumentExemption({ path }),
  );
  return (
    <SwitchRow
      icon={MinusCirlce}
      label={t("documents.exemption.label")}
      description={t("documents.exemption.description", { name: member.displayName })}
      value={exemption.isPending ? exemption.variables : requirement.status === "not_required"}
      disabled={exemption.isPending}
      onChange={(isExempt) => exemption.mutate(isExempt, { onError: showErrorToast })}
    />
  );
}

/** The member and the admins correct the expiry; the other rows are for admins. */
export function DocumentActions({ member, requirement }: DocumentActionsProps): ReactNode {
  const { type, status, document } = requirement;
  const isAdmin = useIsActiveAdmin();
  const isOwn = useMembership().id === member.membershipId;
  if (!document && !isAdmin) return null;
  return (
    <RowGroup>
      {document && (
        <ExpiryRow document={document} renewalDays={type.renewalDays} today={member.today} />
      )}
      {document && isAdmin && !isOwn && status !== "not_required" && (
        <ResubmissionRow document={document} memberName={member.displayName} />
      )}
      {isAdmin && <ExemptionRow member={member} requirement={requirement} />}
    </RowGroup>
  );
}
