// Yup schemas for the values of text inputs. Messages are translated when validation runs, so a
// schema can be a module constant. A schema without `requiredMessage` accepts blank text.
import { string, type StringSchema } from "yup";

import { i18n } from "../i18n";
import { formatMoney, formatMoneyInput, parseMoney, type Currency } from "./money";
import { formatNumber, parseInteger } from "./number";
import { countCodePoints } from "./text";

interface RequiredOption {
  requiredMessage?: string | (() => string);
}

/** `getError` receives trimmed, non-blank text, and returns null when it is valid. */
function createInputSchema(
  requiredMessage: RequiredOption["requiredMessage"],
  getError: (text: string) => string | null,
): StringSchema {
  return string().test("input", (value = "", context) => {
    const text = value.trim();
    const message = text === "" ? requiredMessage : getError(text);
    return message ? context.createError({ message }) : true;
  });
}

interface TextSchemaOptions extends RequiredOption {
  maxLength: number;
  minLength?: number;
}

/** Text whose length is counted in code points, as the server counts it. */
export function createTextSchema({
  maxLength,
  minLength = 1,
  requiredMessage,
}: TextSchemaOptions): StringSchema {
  return createInputSchema(requiredMessage, (text) => {
    const length = countCodePoints(text);
    if (length < minLength) return i18n.t("common.validation.tooShort", { count: minLength });
    return length > maxLength ? i18n.t("common.validation.tooLong", { count: maxLength }) : null;
  });
}

interface RangeOptions extends RequiredOption {
  min: number;
  max: number;
}

/** A whole number from `min` to `max`. Read the value with `parseInteger`. */
export function createIntegerSchema({ min, max, requiredMessage }: RangeOptions): StringSchema {
  return createInputSchema(requiredMessage, (text) => {
    const value = parseInteger(text);
    if (value !== null && value >= min && value <= max) return null;
    return i18n.t("common.validation.integer", { min: formatNumber(min), max: formatNumber(max) });
  });
}

/** The limit of the server's `Money` type. */
const MAX_MINOR_UNITS = 1_000_000_000;
const EXAMPLE_MINOR_UNITS = 1850;

/** A required amount, from `min` to `max` minor units. Read the value with `parseMoney`. */
export function createMoneySchema(
  currency: Currency,
  {
    min = 1,
    max = MAX_MINOR_UNITS,
    requiredMessage = () => i18n.t("common.validation.amountRequired"),
  }: Partial<RangeOptions> = {},
): StringSchema {
  return createInputSchema(requiredMessage, (text) => {
    const amount = parseMoney(text, currency);
    if (amount === null) {
      const example = formatMoneyInput(EXAMPLE_MINOR_UNITS, currency);
      return i18n.t("common.validation.amountFormat", { example });
    }
    if (amount < min)
      return i18n.t("common.validation.amountMin", { min: formatMoney(min, currency) });
    if (amount > max)
      return i18n.t("common.validation.amountMax", { max: formatMoney(max, currency) });
    return null;
  });
}
