import { fireEvent, screen } from "@testing-library/react-native";

import { createAdminMe, createWorkplace, mockApi, renderScreen } from "../../../testing";
import { createAuditEntry } from "../../../testing/teamFactories";
import { describeAuditEntry } from "./describeAuditEntry";
import { HistoryScreen } from "./HistoryScreen";

const SHIFT = { start: "2027-01-13T09:10:00-05:00", end: "2027-01-13T12:30:00-05:00" };
const SHIFT_TEXT = "Jan 13, 09:10 – 12:30";

it.each([
  ["member_joined", {}, { role: "worker" }, ["Worker"]],
  ["member_left", {}, {}, []],
  ["role_changed", { role: "worker" }, { role: "admin" }, ["Worker → Manager"]],
  [
    "rate_set",
    { hourlyRate: 1850 },
    { hourlyRate: 2000, effectiveDate: "2027-02-01", source: "contract" },
    ["$18.50/h → $20.00/h from Feb 1, 2027", "Set by a signed contract"],
  ],
  [
    "rate_removed",
    { hourlyRate: 2000, effectiveDate: "2027-02-01" },
    { source: "admin" },
    ["$20.00/h from Feb 1, 2027"],
  ],
  ["correction_requested", {}, SHIFT, ["Original: no shift", `Proposed: ${SHIFT_TEXT}`]],
  ["correction_approved", SHIFT, { type: "void" }, [`Original: ${SHIFT_TEXT}`, "Now: no shift"]],
  [
    "correction_rejected",
    { start: SHIFT.start, end: null },
    { ...SHIFT, note: "You left at noon." },
    ["Original: Jan 13, from 09:10", `Proposed: ${SHIFT_TEXT}`, "“You left at noon.”"],
  ],
  ["contract_signed", {}, { version: 2 }, ["Version 2"]],
  ["month_reopened", {}, { month: "2026-12" }, ["December 2026"]],
  [
    "settings_changed",
    { weekStartDay: 0, nightStart: "22:00:00" },
    { weekStartDay: 6, nightStart: "23:00:00" },
    ["Night starts: 22:00 → 23:00", "Week starts on: Monday → Sunday"],
  ],
])("describes %s", (action, before, after, expected) => {
  const entry = createAuditEntry({ action, before, after });

  expect(describeAuditEntry(entry, createWorkplace())).toEqual(expected);
});

function renderHistory(membershipId?: string) {
  return renderScreen(<HistoryScreen route={{ params: { membershipId } }} />, {
    me: createAdminMe(),
  });
}

it("marks a backdated rate that a sole admin set for themselves", async () => {
  const after = { hourlyRate: 2600, effectiveDate: "2027-01-01" };
  const entry = createAuditEntry({ action: "rate_set", after, isSelfDecided: true });
  mockApi("GET /audit-entries", { items: [entry], nextCursor: null });

  await renderHistory("membership-1");

  expect(await screen.findByText("Backdated")).toBeOnTheScreen();
  expect(screen.getByText("Own decision as the only manager")).toBeOnTheScreen();
});

it("loads older entries of the workplace at the end of the list", async () => {
  mockApi("GET /audit-entries", ({ query }) =>
    query.cursor === "2"
      ? { items: [createAuditEntry({ id: 1 })], nextCursor: null }
      : { items: [createAuditEntry({ id: 2, action: "member_deactivated" })], nextCursor: "2" },
  );
  await renderHistory();

  fireEvent(await screen.findByText("Deactivated · Jun Lee"), "endReached");

  expect(await screen.findByText("Joined · Jun Lee")).toBeOnTheScreen();
});
