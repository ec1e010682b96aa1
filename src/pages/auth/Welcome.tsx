import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BrandMark, Row, Stack, Text } from "../../components";

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
  if (hour >= 4 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const [dayPeriod] = useState(() => getDayPeriod(new Date().getHours()));

  return (
    <Stack gap="xl">
      <Row>
        <BrandMark />
        <Text variant="display">{t("common.appName")}</Text>
      </Row>
      <Stack gap="xs">
        <Text role="heading" variant="figure">
          {t(`auth.signIn.greeting.${dayPeriod}`)}
        </Text>
        <Text color="secondary" weight="medium">
          {t("auth.signIn.tagline")}
        </Text>
      </Stack>
    </Stack>
  );
}
