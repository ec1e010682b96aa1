import { MessageQuestion, User, Warning2 } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { InquiryResponse } from "../../api/generated/types.gen";
import { Card, Pill, RowContent, Text } from "../../components";
import { convertToPhoneTimestamp, formatDate } from "../../utils";

const CATEGORY_ICONS = { bug: Warning2, account: User, other: MessageQuestion };

/** An inquiry belongs to no workplace, so its dates are those of the phone's zone. */
function formatPhoneDate(timestamp: string): string {
  return formatDate(convertToPhoneTimestamp(timestamp));
}

export function InquiryCard({ inquiry }: { inquiry: InquiryResponse }): ReactNode {
  const { t } = useTranslation();
  const { category, status, answer, answeredAt } = inquiry;
  return (
    <Card>
      <RowContent
        icon={CATEGORY_ICONS[category]}
        title={t(`support.categories.${category}`)}
        subtitle={formatPhoneDate(inquiry.createdAt)}
        status={
          <Pill
            tone={status === "answered" ? "success" : "info"}
            label={t(`support.statuses.${status}`)}
          />
        }
      />
      <Text selectable>{inquiry.body}</Text>
      {answeredAt && (
        <Card variant="inset" gap="xs">
          <Text variant="caption">
            {t("support.answeredOn", { date: formatPhoneDate(answeredAt) })}
          </Text>
          <Text selectable>{answer}</Text>
        </Card>
      )}
    </Card>
  );
}
