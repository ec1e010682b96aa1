import type { ParseKeys } from "i18next";

import { i18n } from "../i18n";
import { en } from "../i18n/en";
import { ApiError } from "./ApiError";

const STATUS_MESSAGE_KEYS: Partial<Record<number, ParseKeys>> = {
  403: "api.forbidden",
  404: "api.errors.not_found",
  409: "api.conflict",
  413: "api.tooLarge",
  415: "api.unsupportedType",
  422: "api.invalidInput",
};

/** Translates `code` from the `section` of whichever area defines it. */
function translateCode(
  section: "errors" | "fieldErrors",
  code: string,
  details: ApiError["details"],
): string | undefined {
  const keys = Object.keys(en).map((area) => `${area}.${section}.${code}`);
  const key = keys.find((candidate) => i18n.exists(candidate));
  return key && i18n.t(key, { defaultValue: "", replace: details });
}

function getThrottledMessage(seconds: number | undefined): string {
  if (seconds === undefined) return i18n.t("api.throttled");
  if (seconds < 60) return i18n.t("api.throttledSeconds", { count: seconds });
  if (seconds < 3600) return i18n.t("api.throttledMinutes", { count: Math.ceil(seconds / 60) });
  return i18n.t("api.throttledHours", { count: Math.ceil(seconds / 3600) });
}

function getStatusMessage({ status = 0, code, retryAfterSeconds }: ApiError): string {
  if (status === 429 || code === "rate_limited") return getThrottledMessage(retryAfterSeconds);
  if (status >= 500) return i18n.t("api.errors.internal_error");
  return i18n.t(STATUS_MESSAGE_KEYS[status] ?? "api.unexpected");
}

/** Returns the user's text for any caught value. The error's `details` are interpolated. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("api.unexpected");
  if (error.kind !== "server") return i18n.t(`api.${error.kind}`);

  const [fieldCode] = Object.values(error.fieldErrors);
  return (
    (error.code && translateCode("errors", error.code, error.details)) ||
    (fieldCode && translateCode("fieldErrors", fieldCode, error.details)) ||
    getStatusMessage(error)
  );
}

/** Returns the user's text for each field that the server refused, by field name. */
export function getFieldErrors(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  return Object.fromEntries(
    Object.entries(error.fieldErrors).map(([field, code]) => [
      field,
      translateCode("fieldErrors", code, error.details) ??
        translateCode("errors", code, error.details) ??
        i18n.t("api.fieldErrors.invalid"),
    ]),
  );
}
