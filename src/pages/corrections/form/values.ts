import { object, string, type StringSchema } from "yup";

import type { CorrectionProposal, CorrectionType } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import { addDays, countDaysBetween, createTextSchema, getDate } from "../../../utils";
import { MAX_TEXT_LENGTH } from "../correctionText";
import type { Prefill } from "./prefill";

const MIN_REASON_LENGTH = 5;

export type Side = "start" | "end";

export const REQUEST_FIELD_BY_SIDE = { start: "proposedStart", end: "proposedEnd" } as const;

/** Dates and times are the workplace's wall clock; only the server converts them to instants. */
export interface CorrectionValues {
  type: CorrectionType;
  startDate: string;
  startTime: string;
  /** The same time with its seconds and UTC offset if they are known, and otherwise empty. */
  startTimestamp: string;
  endDate: string;
  endTime: string;
  endTimestamp: string;
  /** The user chose the end date, so choosing the end time no longer sets it. */
  isEndDateChosen: boolean;
  reason: string;
}

function createTimeSchema(side: Side): StringSchema {
  return string().when("type", {
    is: "void",
    otherwise: (schema) => schema.required(() => i18n.t(`corrections.form.${side}.required`)),
  });
}

export const CORRECTION_SCHEMA = object({
  startTime: createTimeSchema("start"),
  endTime: createTimeSchema("end"),
  reason: createTextSchema({
    minLength: MIN_REASON_LENGTH,
    maxLength: MAX_TEXT_LENGTH,
    requiredMessage: () => i18n.t("corrections.form.reasonRequired"),
  }),
});

export function applyTimestamp(
  values: CorrectionValues,
  side: Side,
  timestamp: string,
): CorrectionValues {
  return {
    ...values,
    [`${side}Date`]: getDate(timestamp),
    [`${side}Time`]: timestamp.slice(11, 16),
    [`${side}Timestamp`]: timestamp,
  };
}

export function createInitialValues(
  { shift, start, end }: Prefill,
  date: string,
): CorrectionValues {
  const blankValues: CorrectionValues = {
    type: shift ? "edit" : "add",
    startDate: date,
    startTime: "",
    startTimestamp: "",
    endDate: date,
    endTime: "",
    endTimestamp: "",
    isEndDateChosen: false,
    reason: "",
  };
  const values = start ? applyTimestamp(blankValues, "start", start) : blankValues;
  return end ? applyTimestamp(values, "end", end) : values;
}

/** Moving the start date moves the end date with it. */
export function applyDate(values: CorrectionValues, side: Side, date: string): CorrectionValues {
  if (side === "end") return { ...values, endDate: date, endTimestamp: "", isEndDateChosen: true };
  const moved = { ...values, startDate: date, startTimestamp: "" };
  if (values.isEndDateChosen || date === values.startDate) return moved;
  const endDate = addDays(values.endDate, countDaysBetween(values.startDate, date));
  return { ...moved, endDate, endTimestamp: "" };
}

/** An end time before the start time means the next day, unless that day has not begun. */
export function applyTime(
  values: CorrectionValues,
  side: Side,
  time: string,
  today: string,
): CorrectionValues {
  if (side === "start") return { ...values, startTime: time, startTimestamp: "" };
  const changed = { ...values, endTime: time, endTimestamp: "" };
  if (values.isEndDateChosen || !values.startTime) return changed;
  const isOvernight = time < values.startTime && values.startDate < today;
  return { ...changed, endDate: addDays(values.startDate, isOvernight ? 1 : 0) };
}

export function hasRequiredTimes({ type, startTime, endTime }: CorrectionValues): boolean {
  return type === "void" || (startTime !== "" && endTime !== "");
}

/** A side that still has the shift's own time is omitted, so the server keeps it as recorded. */
export function buildProposal(
  values: CorrectionValues,
  { shift }: Prefill,
  membershipId: string,
): CorrectionProposal {
  function getProposedTime(side: Side): string | undefined {
    const timestamp = values[`${side}Timestamp`];
    if (values.type === "void" || timestamp === shift?.[side]) return undefined;
    return timestamp || `${values[`${side}Date`]}T${values[`${side}Time`]}:00`;
  }

  return {
    type: values.type,
    membershipId,
    shiftId: shift?.id,
    proposedStart: getProposedTime("start"),
    proposedEnd: getProposedTime("end"),
  };
}
