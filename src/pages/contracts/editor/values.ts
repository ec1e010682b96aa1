import { array, object, string, type Schema } from "yup";

import type {
  ContractResponse,
  ContractUpdate,
  MemberResponse,
  WorkplaceResponse,
} from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  createMoneySchema,
  createTextSchema,
  formatDecimalInput,
  formatMoneyInput,
  getToday,
  parseDecimal,
  parseMoney,
  type Currency,
} from "../../../utils";
import {
  MAX_DUTIES_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SPECIAL_TERM_LENGTH,
  MAX_WEEKLY_HOURS,
} from "../limits";

export interface ContractValues {
  employerName: string;
  workerName: string;
  startDate: string;
  /** Empty for a contract without an end. */
  endDate: string;
  hourlyRate: string;
  weeklyHours: string;
  duties: string;
  specialTerms: string[];
}

export const SERVER_FIELD_NAMES = {
  "fields.startDate": "startDate",
  "fields.endDate": "endDate",
  "fields.hourlyRate": "hourlyRate",
  "fields.weeklyHours": "weeklyHours",
  "fields.duties": "duties",
} as const;

export function getDraftValues(contract: ContractResponse): ContractValues {
  const { employerName, workerName, fields, specialTerms } = contract;
  return {
    employerName,
    workerName,
    startDate: fields.startDate,
    endDate: fields.endDate ?? "",
    hourlyRate: formatMoneyInput(fields.hourlyRate, contract),
    weeklyHours: formatDecimalInput(fields.weeklyHours),
    duties: fields.duties,
    specialTerms,
  };
}

export function getFirstVersionValues(
  member: MemberResponse,
  workplace: WorkplaceResponse,
): ContractValues {
  return {
    employerName: workplace.name,
    workerName: member.displayName,
    startDate: getToday(workplace.utcOffsetMinutes),
    endDate: "",
    hourlyRate: formatMoneyInput(member.hourlyRate, workplace),
    weeklyHours: "",
    duties: "",
    specialTerms: [],
  };
}

/** A past start date becomes today, since signing would otherwise reprice the shifts after it. */
export function getNextVersionValues(
  lastVersion: ContractResponse,
  workplace: WorkplaceResponse,
): ContractValues {
  const values = getDraftValues(lastVersion);
  const today = getToday(workplace.utcOffsetMinutes);
  return { ...values, startDate: values.startDate < today ? today : values.startDate };
}

export function createValidationSchema(currency: Currency): Schema {
  const nameSchema = createTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredMessage: i18n.t("contracts.editor.nameRequired"),
  });
  return object({
    employerName: nameSchema,
    workerName: nameSchema,
    endDate: string().test(
      "order",
      i18n.t("contracts.errors.end_date_before_start"),
      (endDate, { parent }) => !endDate || endDate >= (parent as ContractValues).startDate,
    ),
    hourlyRate: createMoneySchema(currency),
    weeklyHours: string().test(
      "range",
      i18n.t("contracts.editor.weeklyHoursInvalid"),
      (text = "") => (parseDecimal(text) ?? Infinity) <= MAX_WEEKLY_HOURS,
    ),
    duties: createTextSchema({
      maxLength: MAX_DUTIES_LENGTH,
      requiredMessage: i18n.t("contracts.editor.dutiesRequired"),
    }),
    specialTerms: array(
      createTextSchema({
        maxLength: MAX_SPECIAL_TERM_LENGTH,
        requiredMessage: i18n.t("contracts.editor.termRequired"),
      }),
    ),
  });
}

/** `values` have passed validation. */
export function buildContractUpdate(values: ContractValues, currency: Currency): ContractUpdate {
  return {
    employerName: values.employerName,
    workerName: values.workerName,
    fields: {
      startDate: values.startDate,
      endDate: values.endDate || null,
      hourlyRate: parseMoney(values.hourlyRate, currency) ?? 0,
      weeklyHours: parseDecimal(values.weeklyHours) ?? 0,
      duties: values.duties,
    },
    specialTerms: values.specialTerms,
  };
}
