import { useQueryClient } from "@tanstack/react-query";

import { createCorrection, decideCorrection } from "../../../api/generated/sdk.gen";
import type { CorrectionResponse, CreateCorrectionData } from "../../../api/generated/types.gen";
import { showToast } from "../../../components";
import { i18n } from "../../../i18n";
import { useMembership } from "../../../services/session/AccountProvider";
import { storeCorrection } from "../queries";
import { useSettleCorrection } from "../useSettleCorrection";

type FileCorrection = (body: CreateCorrectionData["body"]) => Promise<CorrectionResponse>;

/** Returns a function that files a request, approves it if `shouldApprove`, and shows the outcome. */
export function useFileCorrection(shouldApprove: boolean): FileCorrection {
  const queryClient = useQueryClient();
  const { workplaceId } = useMembership();
  const settleCorrection = useSettleCorrection();

  async function approveCorrection(correction: CorrectionResponse): Promise<void> {
    const path = { correctionId: correction.id };
    try {
      await settleCorrection(decideCorrection({ path, body: { status: "approved" } }));
    } catch {
      // The request is stored and pending, so Day detail offers Approve, which reports the cause.
      storeCorrection(queryClient, workplaceId, correction);
      showToast({ type: "info", title: i18n.t("corrections.form.notApproved") });
    }
  }

  return async (body) => {
    const { data: correction } = await createCorrection({ body });
    if (shouldApprove) {
      await approveCorrection(correction);
    } else {
      storeCorrection(queryClient, workplaceId, correction);
      showToast({ title: i18n.t("corrections.form.sent") });
    }
    return correction;
  };
}
