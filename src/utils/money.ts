import { getNumberFormat } from "./locale";
import { formatDecimalInput, parseScaledInteger } from "./number";

/**
 * A workplace satisfies this type. The digits come from the server, because phones disagree on
 * them for some currencies, which would misstate an amount a hundredfold.
 */
export interface Currency {
  /** An ISO 4217 code. */
  currency: string;
  /** The decimal digits of the minor unit: 2 for USD, 0 for KRW. */
  currencyDigits: number;
}

/** 120000 is "$1,200.00" in USD and "₩120,000" in KRW. */
export function formatMoney(minorUnits: number, { currency, currencyDigits }: Currency): string {
  return getNumberFormat({
    style: "currency",
    currency,
    minimumFractionDigits: currencyDigits,
    maximumFractionDigits: currencyDigits,
  }).format(minorUnits / 10 ** currencyDigits);
}

/** "$" or "₩", for the `prefix` of a money field. */
export function getCurrencySymbol({ currency }: Currency): string {
  // Hermes on iOS has no NumberFormat.formatToParts.
  return formatMoney(0, { currency, currencyDigits: 0 }).replace(/[\p{Nd}\s]/gu, "");
}

/** `minorUnits` as the text of a money field: "18.50", or "" for null. */
export function formatMoneyInput(minorUnits: number | null, { currencyDigits }: Currency): string {
  if (minorUnits === null) return "";
  return formatDecimalInput(minorUnits / 10 ** currencyDigits, currencyDigits);
}

/** The minor units of a typed amount, or null if it is not a valid amount of the currency. */
export function parseMoney(text: string, { currencyDigits }: Currency): number | null {
  return parseScaledInteger(text, currencyDigits);
}
