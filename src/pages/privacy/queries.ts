import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errors";
import { getDeletionOptions, getMeOptions } from "../../api/generated/@tanstack/react-query.gen";
import { cancelDeletion, requestDeletion } from "../../api/generated/sdk.gen";
import type { DeletionResponse } from "../../api/generated/types.gen";
import { invalidateTags } from "../../api/queryClient";
import { showToast } from "../../components";
import { useCurrentUser } from "../../services/session/AccountProvider";

type DeletionMutation = UseMutationResult<DeletionResponse, Error, void>;

export function useIsAccountLocked(): boolean {
  return useCurrentUser().deletionRequestedAt !== null;
}

/** Returns a function that locks or unlocks the app without waiting for another request. */
function useStoreDeletion(): (deletion: DeletionResponse) => void {
  const queryClient = useQueryClient();
  return (deletion) => {
    queryClient.setQueryData(getDeletionOptions().queryKey, deletion);
    queryClient.setQueryData(
      getMeOptions().queryKey,
      (me) => me && { ...me, user: { ...me.user, deletionRequestedAt: deletion.requestedAt } },
    );
  };
}

export function useRequestDeletion(): DeletionMutation {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const storeDeletion = useStoreDeletion();
  return useMutation({
    mutationFn: async () => (await requestDeletion()).data,
    onSuccess(deletion) {
      storeDeletion(deletion);
      showToast({ type: "success", title: t("privacy.deletion.requested") });
    },
    // A refusal means that the blockers on screen are outdated.
    onError: () => void invalidateTags(queryClient, ["privacy"]),
  });
}

export function useCancelDeletion(): DeletionMutation {
  const { t } = useTranslation();
  const storeDeletion = useStoreDeletion();
  return useMutation({
    mutationFn: async () => (await cancelDeletion()).data,
    onSuccess(deletion) {
      storeDeletion(deletion);
      showToast({
        type: "success",
        title: t("privacy.locked.cancelled"),
        message: t("privacy.locked.cancelledMessage"),
      });
    },
    onError(error) {
      showToast({
        type: "error",
        title: t("privacy.locked.cancelFailed"),
        message: getErrorMessage(error),
      });
    },
  });
}
