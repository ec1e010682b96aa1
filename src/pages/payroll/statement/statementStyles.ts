import { html } from "./markup";

/** For paper, so it has one colour scheme. The fonts are the phone's, which cover every script. */
export const STATEMENT_STYLES = html`<style>
  @page {
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: #1c1917;
    font:
      12px/1.4 -apple-system,
      Roboto,
      "Helvetica Neue",
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
  }
  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 16px;
    padding-bottom: 14px;
    border-bottom: 2px solid #c84e00;
  }
  header p {
    color: #a34200;
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  h1 {
    font-size: 28px;
    line-height: 1.2;
    letter-spacing: -0.02em;
  }
  .status {
    padding: 5px 12px;
    border-radius: 14px;
    font-size: 11px;
    font-weight: 700;
  }
  .status.closed {
    background: #e3f6ec;
    color: #047857;
  }
  .status.open {
    background: #fef3c7;
    color: #8a5a00;
  }
  dl {
    display: flex;
    gap: 16px;
    margin-top: 16px;
  }
  dl > div {
    flex: 1;
    min-width: 0;
  }
  dt,
  small {
    color: #67615d;
    font-size: 11px;
  }
  small {
    display: block;
    font-weight: 400;
  }
  dd {
    font-size: 14px;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  .totals {
    padding: 14px 16px;
    border-radius: 12px;
    background: #f7f5f1;
  }
  .totals > div {
    flex: auto;
  }
  .totals dd {
    font-size: 20px;
    font-weight: 700;
  }
  table {
    width: 100%;
    margin-top: 16px;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5px 0 5px 12px;
    text-align: right;
    white-space: nowrap;
  }
  th {
    border-bottom: 1px solid #1c1917;
    color: #67615d;
    font-size: 11px;
    font-weight: 600;
  }
  td {
    border-bottom: 1px solid #e7e5e4;
  }
  tr > :nth-child(-n + 2) {
    text-align: left;
  }
  tr > :first-child {
    padding-left: 0;
  }
  td:nth-child(2) {
    white-space: normal;
  }
  .mark {
    margin-left: 6px;
    padding: 1px 6px;
    border-radius: 8px;
    background: #f3f1ec;
    color: #67615d;
    font-size: 10px;
    white-space: nowrap;
  }
  .total td {
    padding-top: 8px;
    border-top: 1px solid #1c1917;
    border-bottom: 0;
    font-weight: 700;
  }
  .empty {
    padding: 32px 0;
    color: #67615d;
    text-align: center;
  }
  footer {
    margin-top: 16px;
    color: #67615d;
    font-size: 10px;
    break-inside: avoid;
  }
  footer p + p {
    margin-top: 4px;
  }
</style>`;
