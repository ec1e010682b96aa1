import { useMutation } from "@tanstack/react-query";
import { Warning2 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errors";
import { dismissTapConflictMutation } from "../../../api/generated/@tanstack/react-query.gen";
import type { TapConflictResponse } from "../../../api/generated/types.gen";
import { Button, ButtonRow, Card, ConfirmSheet, Pill, RowContent, Text } from "../../../components";
import { formatDateTime, formatTime } from "../../../utils";
import { FixConflictButton } from "../../corrections/DaySections";
import { getConflictReasonText } from "../conflictText";

interface ConflictCardProps {
  conflict: TapConflictResponse;
  canFile: boolean;
}

export function ConflictCard({ conflict, canFile }: ConflictCardProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissal = useMutation({
    ...dismissTapConflictMutation(),
    meta: { invalidateTags: ["attendance"] },
    onSuccess: () => setIsConfirming(false),
  });
  const tone = conflict.isResolved ? "neutral" : "danger";
  const mark = conflict.isResolved ? "resolved" : "notRecorded";

  return (
    <Card>
      <RowContent
        icon={Warning2}
        tone={tone}
        title={t(`records.tap.${conflict.type}`, { time: formatTime(conflict.effectiveTime) })}
        subtitle={getConflictReasonText(conflict)}
        status={<Pill tone={tone} label={t(`records.marks.${mark}`)} />}
      />
      <Text variant="meta">
        {t("records.conflict.synced", { time: formatDateTime(conflict.serverTime, "short") })}
      </Text>
      {!conflict.isResolved && (
        <ButtonRow>
          <Button
            variant="neutral"
            label={t("records.conflict.dismiss")}
            onPress={() => setIsConfirming(true)}
          />
          {canFile && <FixConflictButton conflict={conflict} />}
        </ButtonRow>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t("records.conflict.dismissTitle")}
        message={t("records.conflict.dismissMessage")}
        confirmLabel={t("records.conflict.confirmDismiss")}
        busy={dismissal.isPending}
        error={dismissal.isError ? getErrorMessage(dismissal.error) : null}
        onConfirm={() => dismissal.mutate({ path: { conflictId: conflict.id } })}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
