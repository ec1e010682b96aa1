import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MemberResponse } from "../../../api/generated/types.gen";
import { Button, Card, Row, Stack, Stat, Text } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { formatMoney } from "../../../utils";
import { useHasOtherAdmin } from "../queries";
import { RateHistory } from "./RateHistory";

export function RateCard({ member }: { member: MemberResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownId, workplace } = useMembership();
  const hasOtherAdmin = useHasOtherAdmin();
  const canEdit = member.id !== ownId || !hasOtherAdmin;
  const { hourlyRate } = member;

  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        {hourlyRate === null ? (
          <Stack gap="xs">
            <Text variant="meta">{t("team.rates.title")}</Text>
            <Text variant="heading" color="warning">
              {t("team.rates.notSet")}
            </Text>
          </Stack>
        ) : (
          <Stat label={t("team.rates.title")} value={formatMoney(hourlyRate, workplace)} />
        )}
        {canEdit && (
          <Button
            compact
            variant={hourlyRate === null ? "primary" : "tinted"}
            label={t(hourlyRate === null ? "team.rates.set" : "team.rates.change")}
            onPress={() => navigation.navigate("RateForm", { membershipId: member.id })}
          />
        )}
      </Row>
      {!canEdit && <Text variant="meta">{t("team.rates.otherAdminNotice")}</Text>}
      {hourlyRate === null ? (
        <Text variant="meta">{t("team.rates.notSetMessage")}</Text>
      ) : (
        <RateHistory membershipId={member.id} canEdit={canEdit} />
      )}
    </Card>
  );
}
