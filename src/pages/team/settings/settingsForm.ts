import { object, string, type Schema } from "yup";

import type { WorkplaceResponse, WorkplaceSettings } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  formatDecimalInput,
  formatNumber,
  getFirstWeekday,
  listWeekdayNames,
  parseDecimal,
  parseScaledInteger,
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
    retentionDays: parseScaledInteger(values.retentionDays, 0),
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

function isInRange(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}

export function createSettingsSchema(): Schema {
  const retentionMessage = i18n.t("team.settings.retentionInvalid", {
    min: formatNumber(MIN_RETENTION_DAYS),
    max: formatNumber(MAX_RETENTION_DAYS),
  });
  return object({
    name: createNameSchema(i18n.t("workplaces.create.nameRequired")),
    overtimeHours: string().test("range", i18n.t("team.settings.overtimeInvalid"), (text = "") =>
      isInRange(parseDecimal(text), 1, HOURS_PER_WEEK),
    ),
    retentionDays: string().test("range", retentionMessage, (text = "") =>
      isInRange(parseScaledInteger(text, 0), MIN_RETENTION_DAYS, MAX_RETENTION_DAYS),
    ),
  });
}
