import { useQuery } from "@tanstack/react-query";
import { Global, Money } from "iconsax-react-nativejs";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getWorkplaceOptionsOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { TimeZoneOption, WorkplaceOptionsResponse } from "../../api/generated/types.gen";
import {
  type Form,
  FormSelectField,
  type Option,
  QueryState,
  Skeleton,
  SkeletonGroup,
  Stack,
} from "../../components";
import { radii, sizes } from "../../theme";

interface RegionValues {
  timeZone: string;
  currency: string;
}

interface Props<Values> {
  form: Form<Values>;
  disabled?: boolean;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes < 0 ? "−" : "+";
  return `UTC${sign}${hours}${minutes > 0 ? `:${minutes}` : ""}`;
}

/** "America/New_York" becomes "New York", described as "America · Eastern Time · UTC−5". */
function createTimeZoneOption({ name, label, utcOffsetMinutes }: TimeZoneOption): Option<string> {
  const areas = name.replaceAll("_", " ").split("/");
  const city = areas.pop() ?? name;
  const description = [...areas, label, formatUtcOffset(utcOffsetMinutes)].join(" · ");
  return { value: name, label: city, description };
}

/** The time zone and currency fields, whose choices come from the server. */
export function RegionFields<Values extends RegionValues>(props: Props<Values>): ReactNode {
  const query = useQuery({ ...getWorkplaceOptionsOptions(), meta: { persist: false } });
  const skeleton = (
    <SkeletonGroup>
      {["timeZone", "currency"].map((name) => (
        <Stack key={name}>
          <Skeleton width={80} height={16} />
          <Skeleton height={sizes.control} radius={radii.control} />
        </Stack>
      ))}
    </SkeletonGroup>
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(options) => <RegionSelects {...props} {...options} />}
    </QueryState>
  );
}

function RegionSelects<Values extends RegionValues>({
  form,
  disabled,
  timeZones,
  currencies,
}: WorkplaceOptionsResponse & Props<Values>): ReactNode {
  const { t } = useTranslation();
  const timeZoneOptions = useMemo(() => timeZones.map(createTimeZoneOption), [timeZones]);
  const currencyOptions = useMemo(
    () => currencies.map(({ code, name }) => ({ value: code, label: name, description: code })),
    [currencies],
  );

  return (
    <>
      <FormSelectField
        form={form}
        name="timeZone"
        label={t("workplaces.create.timeZone")}
        placeholder={t("workplaces.create.timeZonePlaceholder")}
        hint={timeZoneOptions.find(({ value }) => value === form.values.timeZone)?.description}
        icon={Global}
        options={timeZoneOptions}
        searchable
        disabled={disabled}
      />
      <FormSelectField
        form={form}
        name="currency"
        label={t("workplaces.create.currency")}
        placeholder={t("workplaces.create.currencyPlaceholder")}
        icon={Money}
        options={currencyOptions}
        searchable
        disabled={disabled}
      />
    </>
  );
}
