import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { createContract, updateContract } from "../../../api/generated/sdk.gen";
import type { ContractResponse, ContractUpdate } from "../../../api/generated/types.gen";
import { storeContract } from "../queries";

type SaveDraft = (update: ContractUpdate) => Promise<ContractResponse>;

/** Returns a function that creates the draft on its first success, and updates it after that. */
export function useSaveDraft(membershipId: string, initialDraftId?: string): SaveDraft {
  const queryClient = useQueryClient();
  const draftId = useRef(initialDraftId);
  const idempotencyKey = useRef<string>(null);

  async function writeDraft(update: ContractUpdate): Promise<ContractResponse> {
    if (!draftId.current) {
      const isRetry = idempotencyKey.current !== null;
      idempotencyKey.current ??= randomUUID();
      const body = { ...update, membershipId, idempotencyKey: idempotencyKey.current };
      const { data } = await createContract({ body });
      draftId.current = data.id;
      // A retry may return the draft of an earlier attempt, without the edits made since.
      if (!isRetry) return data;
    }
    const { data } = await updateContract({ path: { contractId: draftId.current }, body: update });
    return data;
  }

  return async (update) => {
    const draft = await writeDraft(update);
    storeContract(queryClient, draft);
    return draft;
  };
}
