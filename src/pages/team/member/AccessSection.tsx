import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import {
  getMembershipQueryKey,
  updateMembershipMutation,
} from "../../../api/generated/@tanstack/react-query.gen";
import type { MemberResponse } from "../../../api/generated/types.gen";
import {
  Banner,
  ConfirmSheet,
  MenuRow,
  RowGroup,
  SectionTitle,
  showToast,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { useHasOtherAdmin, useRosterMember } from "../queries";
import { ACCESS_ACTIONS, listAccessActions, type AccessAction } from "./accessActions";

export function AccessSection({ member }: { member: MemberResponse }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSelf = useMembership().id === member.id;
  const actions = listAccessActions(member, { isSelf, hasOtherAdmin: useHasOtherAdmin() });
  const openShift = useRosterMember(member.id)?.openShift;
  // The action outlives `isConfirming`, so that the sheet keeps its text while it closes.
  const [action, setAction] = useState<AccessAction>("promote");
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.displayName;
  const path = { membershipId: member.id };
  const change = useMutation({
    ...updateMembershipMutation(),
    meta: { invalidateTags: ["me", "memberships", "attendance"] },
    onSuccess: (updatedMember) => {
      queryClient.setQueryData(getMembershipQueryKey({ path }), updatedMember);
      setIsConfirming(false);
      showToast({ title: t(`team.actions.${action}.done`, { name }) });
    },
  });

  function requestConfirmation(nextAction: AccessAction): void {
    change.reset();
    setAction(nextAction);
    setIsConfirming(true);
  }

  return (
    <>
      <SectionTitle title={t("team.member.access")} />
      {actions.length === 0 ? (
        <Banner
          tone="info"
          message={
            isSelf ? t("team.member.soleAdminNotice") : t("team.member.creatorNotice", { name })
          }
        />
      ) : (
        <RowGroup>
          {actions.map((rowAction) => (
            <MenuRow
              key={rowAction}
              icon={ACCESS_ACTIONS[rowAction].icon}
              label={t(`team.actions.${rowAction}.label`)}
              destructive={ACCESS_ACTIONS[rowAction].isDestructive}
              onPress={() => requestConfirmation(rowAction)}
            />
          ))}
        </RowGroup>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t(`team.actions.${action}.title`, { name })}
        message={t(`team.actions.${action}.message`)}
        confirmLabel={t(`team.actions.${action}.confirm`)}
        destructive={ACCESS_ACTIONS[action].isDestructive}
        busy={change.isPending}
        error={change.isError ? getErrorMessage(change.error) : null}
        onConfirm={() => change.mutate({ path, body: ACCESS_ACTIONS[action].update })}
        onClose={() => setIsConfirming(false)}
      >
        {action === "deactivate" && openShift && (
          <Banner message={t("team.actions.openShiftWarning", { name })} />
        )}
        {action === "reactivate" && member.role === "admin" && (
          <Banner message={t("team.actions.adminAgainWarning", { name })} />
        )}
      </ConfirmSheet>
    </>
  );
}
