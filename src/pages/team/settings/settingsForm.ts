import { object, string, type Schema } from "yup";

import type { WorkplaceResponse, WorkplaceSettings } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  createIntegerSchema,
  formatDecimalInput,
  getFirstWeekday,
  listWeekdayNames,
  parseDecimal,
  parseInteger,
} from "../../../utils";
import { createNameSchema } from "../../auth/schemas";

const MIN_RETENTION_DAYS = 730;
const MAX_RETENTION_DAYS = 36_500;
const HOURS_PER_WEEK = 168;

export interface SettingsValues {
  name: string;
  timeZone: string;
  currency: string;
  nightStart: string;
  nightEnd: string;
  overtimeHours: string;
  weekStartDay: string;
  retentionDays: string;
}

/** The name of a day in the server's numbering, in which Monday is 0. */
export function formatWeekStartDay(weekStartDay: number): string {
  return listWeekdayNames("long")[(weekStartDay + 8 - getFirstWeekday()) % 7] ?? "";
}

export function createSettingsValues(workplace: WorkplaceResponse): SettingsValues {
  return {
    name: workplace.name,
    timeZone: workplace.timeZone,
    currency: workplace.currency,
    nightStart: workplace.nightStart.slice(0, 5),
    nightEnd: workplace.nightEnd.slice(0, 5),
    overtimeHours: formatDecimalInput(Number((workplace.overtimeThresholdMinutes / 60).toFixed(2))),
    weekStartDay: String(workplace.weekStartDay),
    retentionDays: String(workplace.retentionDays),
  };
}

function parseSettings({ overtimeHours, ...values }: SettingsValues): WorkplaceSettings {
  return {
    ...values,
    overtimeThresholdMinutes: Math.round((parseDecimal(overtimeHours) ?? 0) * 60),
    weekStartDay: Number(values.weekStartDay),
    retentionDays: parseInteger(values.retentionDays),
  };
}

/** Only what was edited, so that a save does not undo another admin's change. */
export function getChangedSettings(
  values: SettingsValues,
  initialValues: SettingsValues,
): WorkplaceSettings {
  const initialSettings = new Map(Object.entries(parseSettings(initialValues)));
  return Object.fromEntries(
    Object.entries(parseSettings(values)).filter(
      ([name, value]) => value !== initialSettings.get(name),
    ),
  );
}

function isValidOvertime(text = ""): boolean {
  const hours = parseDecimal(text);
  return hours !== null && hours >= 1 && hours <= HOURS_PER_WEEK;
}

export function createSettingsSchema(): Schema {
  return object({
    name: createNameSchema(i18n.t("workplaces.create.nameRequired")),
    overtimeHours: string().test("range", i18n.t("team.settings.overtimeInvalid"), isValidOvertime),
    retentionDays: createIntegerSchema({
      min: MIN_RETENTION_DAYS,
      max: MAX_RETENTION_DAYS,
      requiredMessage: i18n.t("api.fieldErrors.required"),
    }),
  });
}
