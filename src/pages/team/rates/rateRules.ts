import { object, string, type Schema } from "yup";

import type { RateResponse } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  formatDate,
  formatMoney,
  formatMoneyInput,
  parseMoney,
  type Currency,
} from "../../../utils";

const MAX_HOURLY_RATE = 1_000_000_000;
const EXAMPLE_HOURLY_RATE = 1850;

export function createRateSchema(currency: Currency): Schema {
  const example = formatMoneyInput(EXAMPLE_HOURLY_RATE, currency);
  const amount = formatMoney(MAX_HOURLY_RATE, currency);
  const parseRate = (text = ""): number => parseMoney(text, currency) ?? 0;
  return object({
    hourlyRate: string()
      .test("min", i18n.t("team.rates.form.invalid", { example }), (text) => parseRate(text) > 0)
      .test(
        "max",
        i18n.t("team.rates.form.tooHigh", { amount }),
        (text) => parseRate(text) <= MAX_HOURLY_RATE,
      ),
  });
}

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
