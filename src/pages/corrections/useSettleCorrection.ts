import { useQueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "../../api/ApiError";
import type { CorrectionResponse, CorrectionStatus } from "../../api/generated/types.gen";
import { showToast } from "../../components";
import { i18n } from "../../i18n";
import { useMembership } from "../../services/session/AccountProvider";
import { refetchCorrections, storeCorrection } from "./queries";

type SettledStatus = Exclude<CorrectionStatus, "pending">;
type SettleCorrection = (request: Promise<{ data: CorrectionResponse }>) => Promise<void>;

const TOAST_KEYS = {
  approved: "corrections.decision.approved",
  rejected: "corrections.decision.rejected",
  withdrawn: "corrections.withdrawal.done",
} as const;

/**
 * Returns a function that awaits an approval, a rejection or a withdrawal and shows its outcome.
 * If someone else settled the request first, it says who and resolves. Other failures reject.
 */
export function useSettleCorrection(): SettleCorrection {
  const queryClient = useQueryClient();
  const { workplaceId } = useMembership();

  return async (request) => {
    try {
      const { data: correction } = await request;
      showToast({ title: i18n.t(TOAST_KEYS[correction.status as SettledStatus]) });
      storeCorrection(queryClient, workplaceId, correction);
    } catch (error) {
      if (!hasErrorCode(error, "correction_decided")) throw error;
      const { status, name = "" } = error.details;
      const title = i18n.t(`corrections.decision.already.${status as SettledStatus}`, { name });
      showToast({ type: "info", title });
      await refetchCorrections(queryClient);
    }
  };
}
