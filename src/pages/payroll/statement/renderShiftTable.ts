import type { StatementResponse, StatementShiftResponse } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  type Currency,
  formatDate,
  formatDuration,
  formatMoney,
  formatTime,
  formatTimeRange,
} from "../../../utils";
import { html, type Markup } from "./markup";

const COLUMNS = ["date", "shift", "time", "night", "overtime", "rate"] as const;
const NO_VALUE = "–";

function formatOptionalDuration(minutes: number | null): string {
  return minutes ? formatDuration(minutes) : NO_VALUE;
}

function listMarks(shift: StatementShiftResponse): string[] {
  return [
    shift.end === null && i18n.t("payroll.statement.notCounted"),
    shift.isFlagged && i18n.t("records.marks.needsCorrection"),
    shift.isCorrected && i18n.t("records.marks.corrected"),
    shift.isRecordedOffline && i18n.t("records.marks.recordedOffline"),
  ].filter((mark) => mark !== false);
}

function renderShiftRow(shift: StatementShiftResponse, currency: Currency): Markup {
  const { start, end, hourlyRate } = shift;
  const times = end
    ? formatTimeRange(start, end)
    : i18n.t("records.openShift", { time: formatTime(start) });
  const marks = listMarks(shift).map((mark) => html` <span class="mark">${mark}</span>`);
  return html`<tr>
    <td>${formatDate(shift.date, "weekdayShort")}</td>
    <td>${times}${marks}</td>
    <td>${formatOptionalDuration(shift.minutes)}</td>
    <td>${formatOptionalDuration(shift.nightMinutes)}</td>
    <td>${formatOptionalDuration(shift.overtimeMinutes)}</td>
    <td>${hourlyRate === null ? NO_VALUE : formatMoney(hourlyRate, currency)}</td>
  </tr>`;
}

/** The total is a body row, because a printed table repeats its footer on every page. */
export function renderShiftTable(
  { shifts, member }: StatementResponse,
  currency: Currency,
): Markup {
  if (shifts.length === 0) {
    return html`<p class="empty">${i18n.t("payroll.statement.noShifts")}</p>`;
  }
  return html`<table>
    <thead>
      <tr>
        ${COLUMNS.map((column) => html`<th>${i18n.t(`payroll.statement.columns.${column}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${shifts.map((shift) => renderShiftRow(shift, currency))}
      <tr class="total">
        <td>${i18n.t("payroll.statement.total")}</td>
        <td></td>
        <td>${formatDuration(member.totalMinutes)}</td>
        <td>${formatOptionalDuration(member.nightMinutes)}</td>
        <td>${formatOptionalDuration(member.overtimeMinutes)}</td>
        <td></td>
      </tr>
    </tbody>
  </table>`;
}
