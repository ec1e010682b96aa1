import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getWorkplaceSettingsOptions } from "../../../api/generated/@tanstack/react-query.gen";
import {
  Banner,
  DividedRows,
  KeyValueRow,
  QueryState,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
  type Form,
} from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { RegionFields } from "../../workplaces/RegionFields";
import type { SettingsValues } from "./settingsForm";

/** The time zone and currency: fields until the workplace has a shift, then plain values. */
export function RegionSettings({ form }: { form: Form<SettingsValues> }): ReactNode {
  const { t } = useTranslation();
  const { workplaceId } = useMembership();
  const query = useQuery(getWorkplaceSettingsOptions({ query: { workplaceId } }));
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={120} />
    </SkeletonGroup>
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {({ hasShifts, timeZone, currency }) =>
        hasShifts ? (
          <Stack gap="none">
            <DividedRows>
              <KeyValueRow
                label={t("team.settings.labels.timeZone")}
                value={timeZone.replaceAll("_", " ")}
              />
              <KeyValueRow label={t("team.settings.labels.currency")} value={currency} />
            </DividedRows>
            <Text variant="caption">{t("team.settings.regionFixed")}</Text>
          </Stack>
        ) : (
          <>
            <RegionFields form={form} />
            {form.values.currency !== currency && (
              <Banner message={t("team.settings.currencyWarning")} />
            )}
          </>
        )
      }
    </QueryState>
  );
}
