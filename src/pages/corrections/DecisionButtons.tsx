import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Lock, Warning2 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../../api/ApiError";
import { decideCorrection } from "../../api/generated/sdk.gen";
import type { CorrectionResponse } from "../../api/generated/types.gen";
import { Banner, Button, ButtonRow, playHaptic } from "../../components";
import { formatMonth } from "../../utils";
import { getCorrectionErrorMessage } from "./correctionText";
import { RejectSheet } from "./RejectSheet";
import { useSettleCorrection } from "./useSettleCorrection";

export function DecisionButtons({ correction }: { correction: CorrectionResponse }): ReactNode {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const settleCorrection = useSettleCorrection();
  const path = { correctionId: correction.id };
  const approval = useMutation({
    mutationFn: () => settleCorrection(decideCorrection({ path, body: { status: "approved" } })),
    onError: () => playHaptic("error"),
  });

  return (
    <>
      {approval.isError && <ApprovalError error={approval.error} />}
      <ButtonRow>
        <Button
          variant="danger"
          label={t("corrections.decision.reject")}
          disabled={approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t("corrections.decision.approve")}
          busy={approval.isPending}
          onPress={approval.mutate}
        />
      </ButtonRow>
      <RejectSheet
        visible={isRejecting}
        correction={correction}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

function ApprovalError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closedMonth = hasErrorCode(error, "month_closed") && error.details.month;
  if (!closedMonth) {
    return <Banner tone="danger" icon={Warning2} message={getCorrectionErrorMessage(error)} />;
  }
  return (
    <Banner
      icon={Lock}
      message={t("corrections.decision.monthClosed", { month: formatMonth(closedMonth) })}
      action={{
        label: t("corrections.decision.openPayroll"),
        onPress: () =>
          navigation.navigate(
            "Tabs",
            { screen: "Payroll", params: { month: closedMonth } },
            { pop: true },
          ),
      }}
    />
  );
}
