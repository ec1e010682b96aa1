import type { StatementResponse, WorkplaceResponse } from "../../../api/generated/types.gen";
import { i18n } from "../../../i18n";
import {
  addDays,
  addMonths,
  formatClockTime,
  formatDate,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatMonth,
  formatNumber,
  getLocale,
} from "../../../utils";
import { html, type Markup } from "./markup";
import { renderShiftTable } from "./renderShiftTable";
import { STATEMENT_STYLES } from "./statementStyles";

function renderField(label: string, value: string, caption = ""): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd><bdi>${value}</bdi><small>${caption}</small></dd>
  </div>`;
}

function renderHeader({ month, closedAt }: StatementResponse): Markup {
  const status = closedAt
    ? i18n.t("payroll.statement.closed", { date: formatDate(closedAt) })
    : i18n.t("payroll.statement.open");
  return html`<header>
    <div>
      <p>${i18n.t("payroll.statement.title")}</p>
      <h1>${formatMonth(month)}</h1>
    </div>
    <span class="status ${closedAt ? "closed" : "open"}">${status}</span>
  </header>`;
}

function renderParties(
  { month, member, shifts }: StatementResponse,
  workplace: WorkplaceResponse,
): Markup {
  const period = i18n.t("payroll.statement.periodRange", {
    start: formatDate(month, "short"),
    end: formatDate(addDays(`${addMonths(month, 1)}-01`, -1)),
  });
  const count = new Set(shifts.filter(({ end }) => end).map(({ date }) => date)).size;
  const daysWorked = i18n.t("records.daysWorked", { count });
  const fields = [
    renderField(i18n.t("payroll.statement.worker"), member.displayName),
    renderField(i18n.t("payroll.statement.workplace"), workplace.name),
    renderField(i18n.t("payroll.statement.period"), period, daysWorked),
  ];
  return html`<dl>${fields}</dl>`;
}

function renderTotals(
  { member, settings }: StatementResponse,
  workplace: WorkplaceResponse,
): Markup {
  const { totalMinutes, estimatedPay } = member;
  const fields = [
    renderField(
      i18n.t("records.estimatedPay"),
      estimatedPay === null ? i18n.t("records.rateNotSet") : formatMoney(estimatedPay, workplace),
      i18n.t("payroll.statement.beforeTax"),
    ),
    renderField(
      i18n.t("records.totalTime"),
      formatDuration(totalMinutes),
      i18n.t("records.minuteCount", { count: totalMinutes, minutes: formatNumber(totalMinutes) }),
    ),
    renderField(
      i18n.t("payroll.statement.nightTime"),
      formatDuration(member.nightMinutes),
      i18n.t("payroll.statement.nightHours", {
        start: formatClockTime(settings.nightStart),
        end: formatClockTime(settings.nightEnd),
      }),
    ),
    renderField(
      i18n.t("payroll.statement.overtime"),
      formatDuration(member.overtimeMinutes),
      i18n.t("payroll.statement.overtimeThreshold", {
        hours: formatNumber(settings.overtimeThresholdMinutes / 60),
      }),
    ),
  ];
  return html`<dl class="totals">${fields}</dl>`;
}

/** Returns a self-contained HTML document. Every figure in it is the server's. */
export function renderStatement(
  statement: StatementResponse,
  workplace: WorkplaceResponse,
): string {
  const sections = [
    renderHeader(statement),
    renderParties(statement, workplace),
    renderTotals(statement, workplace),
    renderShiftTable(statement, workplace),
  ];
  return html`<!doctype html>
    <html lang="${getLocale()}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${i18n.t("payroll.statement.title")}</title>
        ${STATEMENT_STYLES}
      </head>
      <body>
        ${sections}
        <footer>
          <p>${i18n.t("payroll.statement.payNote")}</p>
          <p>${i18n.t("payroll.statement.timeNote", { timeZone: workplace.timeZone })}</p>
          <p>${i18n.t("payroll.statement.issued", { date: formatDateTime(statement.issuedAt) })}</p>
        </footer>
      </body>
    </html>`.source;
}
