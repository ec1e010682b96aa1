import { getNumberFormat } from "./locale";

/** "4,558" or "37.5". */
export function formatNumber(value: number): string {
  return getNumberFormat({ maximumFractionDigits: 2 }).format(value);
}

function getDecimalSeparator(): string {
  return getNumberFormat({ numberingSystem: "latn" }).format(1.5).charAt(1);
}

/** `value` as the text of an input: the locale's decimal separator and no grouping. */
export function formatDecimalInput(value: number, fractionDigits?: number): string {
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  return text.replace(".", getDecimalSeparator());
}

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

/** Splits typed text into integer and fraction digits, or returns null if it is malformed. */
function splitDecimal(text: string, fractionDigits: number): [string, string] | null {
  const groupSeparator = GROUPED_INTEGER.exec(text)?.[1];
  // "1.250" with a comma locale is 1250, unless three fraction digits make it ambiguous.
  if (groupSeparator && groupSeparator !== getDecimalSeparator()) {
    const isAmbiguous = fractionDigits >= 3 && text.split(groupSeparator).length === 2;
    return isAmbiguous ? null : [text.replaceAll(groupSeparator, ""), ""];
  }

  // Otherwise either separator is decimal: a keypad's key can differ from the locale's.
  const [, integer, separator = "", fraction = ""] = /^(.*?)(?:([.,])(\d*))?$/.exec(text) ?? [];
  if (integer === undefined || !/\d/.test(text)) return null;
  if (/^\d*$/.test(integer)) return [integer, fraction];
  if (!GROUPED_INTEGER.test(integer) || integer.includes(separator)) return null;
  return [integer.replace(/\D/g, ""), fraction];
}

/**
 * Parses a typed, non-negative number into an integer count of 10^-`fractionDigits` units, without
 * floating-point arithmetic. Returns null for malformed text or too many fraction digits.
 */
export function parseScaledInteger(text: string, fractionDigits: number): number | null {
  const parts = splitDecimal(text.replace(/[\s'’]/g, ""), fractionDigits);
  if (!parts || parts[1].length > fractionDigits) return null;
  const value = Number(parts[0] + parts[1].padEnd(fractionDigits, "0"));
  return Number.isSafeInteger(value) ? value : null;
}

/** Parses a typed, non-negative number with at most two fraction digits, such as weekly hours. */
export function parseDecimal(text: string): number | null {
  const hundredths = parseScaledInteger(text, 2);
  return hundredths === null ? null : hundredths / 100;
}

/** Parses a typed, non-negative whole number. */
export function parseInteger(text: string): number | null {
  return parseScaledInteger(text, 0);
}
