import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CorrectionResponse } from "../../api/generated/types.gen";
import { Row, Stack, Text } from "../../components";
import { useIsActiveAdmin } from "../../routes/conditions";
import { useToday } from "../../services/taps/useClock";
import { describeProgress, isOriginalEndObsolete, STATUS_TONES } from "./correctionText";
import { DecisionButtons } from "./DecisionButtons";
import { TimeComparison } from "./TimeComparison";
import { WithdrawLink } from "./WithdrawLink";

/** The content of a request inside a card: its times, reason, outcome and the viewer's actions. */
export function CorrectionDetails({ correction }: { correction: CorrectionResponse }): ReactNode {
  const { t } = useTranslation();
  const { membershipId, requestedBy, requesterName, canDecide, canWithdraw } = correction;
  const name = requesterName ?? t("corrections.progress.unknownName");
  return (
    <Stack>
      <TimeComparison correction={correction} />
      <Stack gap="xs">
        <Text>{correction.reason}</Text>
        {requestedBy !== membershipId && (
          <Text variant="meta">{t("corrections.progress.filedBy", { name })}</Text>
        )}
        {correction.wasShiftOpen && !isOriginalEndObsolete(correction) && (
          <Text variant="meta">{t("corrections.times.wasOpen")}</Text>
        )}
      </Stack>
      {canDecide && <DecisionButtons correction={correction} />}
      {(!canDecide || canWithdraw) && (
        <Row wrap gap="sm" justify={canDecide ? "center" : "space-between"}>
          {!canDecide && <Progress correction={correction} />}
          {canWithdraw && <WithdrawLink correction={correction} />}
        </Row>
      )}
    </Stack>
  );
}

function Progress({ correction }: { correction: CorrectionResponse }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useIsActiveAdmin();
  const today = useToday();
  const { status, reviewNote, isSelfDecided } = correction;
  const isPending = status === "pending";
  return (
    <Stack gap="xs" fill>
      <Text
        variant="meta"
        weight={isPending ? "medium" : "semibold"}
        color={isPending ? "secondary" : STATUS_TONES[status]}
      >
        {describeProgress(correction, today, isAdmin)}
      </Text>
      {reviewNote && (
        <Text color="secondary">{t("corrections.progress.note", { note: reviewNote })}</Text>
      )}
      {isSelfDecided && <Text variant="meta">{t("corrections.progress.selfDecided")}</Text>}
    </Stack>
  );
}
