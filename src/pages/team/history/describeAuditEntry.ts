import type { AuditEntryResponse, AuditValues } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatMonth,
  formatTime,
  formatTimeRange,
  getDate,
  type Currency,
} from "../../../utils";
import { formatRate } from "../rates/formatRate";
import { formatWeekStartDay } from "../settings/settingsForm";

/** A line of text, or a falsy value for a line that does not apply. */
type OptionalLine = string | false | null | undefined;

const SETTING_FORMATTERS = {
  name: String,
  timeZone: String,
  currency: String,
  nightStart: (value) => formatClockTime(String(value)),
  nightEnd: (value) => formatClockTime(String(value)),
  overtimeThresholdMinutes: (value) => formatDuration(Number(value)),
  weekStartDay: (value) => formatWeekStartDay(Number(value)),
  retentionDays: (value) => i18n.t("team.settings.days", { count: Number(value) }),
} satisfies Partial<Record<keyof AuditValues, (value: string | number) => string>>;

const SETTING_NAMES = Object.keys(SETTING_FORMATTERS) as (keyof typeof SETTING_FORMATTERS)[];

function formatChange(before: OptionalLine, after: string): string {
  return before && before !== after ? i18n.t("team.history.change", { before, after }) : after;
}

function describeRole({ role }: AuditValues): OptionalLine {
  return role && i18n.t(`workplaces.roles.${role}`);
}

function describeRate(
  { hourlyRate, effectiveDate }: AuditValues,
  previousRate: number | null | undefined,
  currency: Currency,
): OptionalLine {
  if (!hourlyRate || !effectiveDate) return null;
  const before = previousRate ? formatRate(previousRate, currency) : null;
  const rate = formatChange(before, formatRate(hourlyRate, currency));
  return i18n.t("team.history.rateFrom", { rate, date: formatDate(effectiveDate) });
}

function describeShift({ start, end }: AuditValues): string {
  if (!start) return i18n.t("team.history.noShift");
  const date = formatDate(start, "short");
  return end
    ? i18n.t("team.history.shift", { date, times: formatTimeRange(start, end) })
    : i18n.t("team.history.openShift", { date, time: formatTime(start) });
}

function describeCorrection({ action, before, after }: AuditEntryResponse): OptionalLine[] {
  const afterKey =
    action === "correction_approved" ? "team.history.shiftAfter" : "team.history.shiftProposed";
  const note = after.note ?? before.note;
  return [
    i18n.t("team.history.shiftBefore", { shift: describeShift(before) }),
    i18n.t(afterKey, { shift: describeShift(after) }),
    note && i18n.t("team.history.note", { note }),
  ];
}

function describeSettings({ before, after }: AuditEntryResponse): OptionalLine[] {
  return SETTING_NAMES.map((name) => {
    const [oldValue, newValue] = [before[name] ?? null, after[name] ?? null];
    if (oldValue === null || newValue === null) return null;
    const formatValue = SETTING_FORMATTERS[name];
    return i18n.t("team.history.setting", {
      label: i18n.t(`team.settings.labels.${name}`),
      change: formatChange(formatValue(oldValue), formatValue(newValue)),
    });
  });
}

function listLines(entry: AuditEntryResponse, currency: Currency): OptionalLine[] {
  const { before, after } = entry;
  const isByContract = after.source === "contract";
  switch (entry.action) {
    case "member_joined":
    case "role_changed":
      return [formatChange(describeRole(before), describeRole(after) || "")];
    case "member_left":
    case "member_deactivated":
    case "member_reactivated":
      return [];
    case "rate_set":
      return [
        describeRate(after, before.hourlyRate, currency),
        isByContract && i18n.t("team.history.rateByContract"),
      ];
    case "rate_removed":
      return [
        describeRate(before, null, currency),
        isByContract && i18n.t("team.history.rateRemovedByContract"),
      ];
    case "correction_requested":
    case "correction_withdrawn":
    case "correction_approved":
    case "correction_rejected":
      return describeCorrection(entry);
    case "contract_sent":
    case "contract_withdrawn":
    case "contract_signed": {
      const version = after.version ?? before.version;
      return version ? [i18n.t("team.history.version", { version })] : [];
    }
    case "month_closed":
    case "month_reopened": {
      const month = after.month ?? before.month;
      return [month && formatMonth(month)];
    }
    case "settings_changed":
      return describeSettings(entry);
  }
}

/** The lines under an entry's title, which say what changed. */
export function describeAuditEntry(entry: AuditEntryResponse, currency: Currency): string[] {
  return listLines(entry, currency).filter((line): line is string => Boolean(line));
}

/** Whether an admin set a rate from a past date. A contract's start date is agreed by both. */
export function isBackdated({ action, after, createdAt }: AuditEntryResponse): boolean {
  if (action !== "rate_set" || after.source === "contract" || !after.effectiveDate) return false;
  return after.effectiveDate < getDate(createdAt);
}
