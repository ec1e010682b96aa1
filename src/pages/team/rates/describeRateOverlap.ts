import type { RateResponse } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import { formatDate, formatMoney, type Currency } from "../../../utils";

/** Says how a rate from `effectiveDate` meets the existing `rates`, which are newest first. */
export function describeRateOverlap(
  rates: RateResponse[],
  effectiveDate: string,
  currency: Currency,
): string | null {
  const sameDayRate = rates.find((rate) => rate.effectiveDate === effectiveDate);
  const nextRate = rates.filter((rate) => rate.effectiveDate > effectiveDate).at(-1);
  const sentences = [
    sameDayRate &&
      i18n.t("team.rates.form.replaces", { amount: formatMoney(sameDayRate.hourlyRate, currency) }),
    nextRate &&
      i18n.t("team.rates.form.laterRate", {
        date: formatDate(nextRate.effectiveDate),
        amount: formatMoney(nextRate.hourlyRate, currency),
      }),
  ];
  return sentences.filter(Boolean).join(" ") || null;
}
