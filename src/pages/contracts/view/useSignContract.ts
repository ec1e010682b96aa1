import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "../../../api/ApiError";
import { signContract } from "../../../api/generated/sdk.gen";
import type { ContractResponse } from "../../../api/generated/types.gen";
import { invalidateTags } from "../../../api/queryClient";
import { playHaptic, showToast } from "../../../components";
import { useUploadImage } from "../../../services/media";
import { CONTRACT_TAGS, storeContract } from "../queries";

/** The server renders the PDF before it answers, which can outlast the default timeout. */
const SIGNING_TIMEOUT_MS = 45_000;

/** Signs with a PNG data URL. Call it only with the worker's consent. */
export function useSignContract(
  contract: ContractResponse,
): UseMutationResult<ContractResponse, unknown, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const uploadImage = useUploadImage();
  // A retry sends the same key, which the server treats as a repeat if the first one succeeded.
  const lastUpload = useRef<{ png: string; key: string }>(null);

  return useMutation({
    mutationFn: async (png: string) => {
      if (lastUpload.current?.png !== png) {
        lastUpload.current = { png, key: (await uploadImage({ fileUri: png })).key };
      }
      const { data } = await signContract({
        timeout: SIGNING_TIMEOUT_MS,
        path: { contractId: contract.id },
        body: {
          signatureKey: lastUpload.current.key,
          termsHash: contract.termsHash ?? "",
          hasConsented: true,
        },
      });
      return data;
    },
    onSuccess: (signedContract) => {
      storeContract(queryClient, signedContract);
      showToast({
        title: t("contracts.signature.signedToast"),
        message: t("contracts.signature.signedToastMessage"),
      });
    },
    onError: (error) => {
      playHaptic("error");
      const isStale = error instanceof ApiError && error.status === 409;
      if (isStale) void invalidateTags(queryClient, CONTRACT_TAGS);
    },
  });
}
