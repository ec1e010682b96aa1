import type { TapConflictResponse } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";

/** Says why a tap changed no shift, in words that suit both the worker and an admin. */
export function getConflictReasonText({ reason, type }: TapConflictResponse): string {
  if (reason !== "type_mismatch") return i18n.t(`records.conflict.reasons.${reason}`);
  return i18n.t(`records.conflict.reasons.${type === "in" ? "alreadyWorking" : "notWorking"}`);
}
