import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { getErrorMessage } from "../../api/errors";
import { invalidateTags } from "../../api/queryClient";
import { showToast } from "../../components";
import { DOCUMENT_TAGS } from "./queries";

/** A write that stays pending until the screens have refetched, so none shows the old state. */
export function useDocumentMutation<Variables = void>(
  write: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: () => invalidateTags(queryClient, DOCUMENT_TAGS),
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ type: "error", title: getErrorMessage(error) });
}
