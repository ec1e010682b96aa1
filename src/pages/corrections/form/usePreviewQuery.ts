import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { ApiError } from "../../../api/ApiError";
import { previewCorrection } from "../../../api/generated/sdk.gen";
import type {
  CorrectionPreviewResponse,
  CorrectionProposal,
} from "../../../api/generated/types.gen";
import { REQUEST_FIELD_BY_SIDE, type Side } from "./values";

export type PreviewQuery = UseQueryResult<CorrectionPreviewResponse, unknown>;

/** The server's reading of the times, which is right on daylight-saving nights, or its refusal. */
export function usePreviewQuery(proposal: CorrectionProposal, isEnabled: boolean): PreviewQuery {
  return useQuery({
    queryKey: ["correctionPreview", proposal],
    queryFn: async ({ signal }) => (await previewCorrection({ body: proposal, signal })).data,
    enabled: isEnabled,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Returns the server's refusal of the proposal, and null if it merely could not answer. */
export function getRefusal({ error }: PreviewQuery): ApiError | null {
  return error instanceof ApiError && !error.isRetryable ? error : null;
}

export function isAboutSide(error: ApiError, side: Side): boolean {
  return REQUEST_FIELD_BY_SIDE[side] in error.fieldErrors;
}
