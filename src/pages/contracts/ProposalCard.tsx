import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ProposalResponse } from "../../api/generated/types.gen";
import { Card, Stack, Text } from "../../components";
import { formatDateTime } from "../../utils";

export function ProposalCard({
  proposal,
  children,
}: PropsWithChildren<{ proposal: ProposalResponse }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="meta" color="info" weight="semibold">
          {t("contracts.proposals.typeAndDate", {
            type: t(`contracts.proposals.types.${proposal.type}`),
            date: formatDateTime(proposal.createdAt, "short"),
          })}
        </Text>
        <Text>{proposal.text}</Text>
      </Stack>
      {children}
    </Card>
  );
}
