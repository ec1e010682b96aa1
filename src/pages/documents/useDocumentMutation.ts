import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { invalidateTags } from "../../api/queryClient";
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
