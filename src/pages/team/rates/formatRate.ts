import { i18n } from "../../../i18n";
import { formatMoney, type Currency } from "../../../utils";

/** "$18.50/h". */
export function formatRate(hourlyRate: number, currency: Currency): string {
  return i18n.t("team.rates.perHour", { amount: formatMoney(hourlyRate, currency) });
}
