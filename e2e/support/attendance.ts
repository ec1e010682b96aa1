import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import { getMonthRecords, recordTap } from "../../src/api/generated/sdk.gen";
import type { EventType, ShiftDetailResponse } from "../../src/api/generated/types.gen";
import type { TestMember } from "./Accounts";
import { START_TIME, type TestClock } from "./TestClock";

/** Sends a tap through the API, as if it was made `delayMinutes` ago on another phone. */
export async function sendTap(
  { client, workplaceId }: TestMember,
  expectedType: EventType,
  delayMinutes = 0,
): Promise<void> {
  const sentTime = Date.parse(START_TIME);
  const body = {
    idempotencyKey: randomUUID(),
    expectedType,
    deviceTime: new Date(sentTime - delayMinutes * 60_000).toISOString(),
    deviceSentTime: new Date(sentTime).toISOString(),
  };
  await recordTap({ client, query: { workplaceId }, body });
}

/** Records a past shift with two online taps, then restores the clock. Add the oldest first. */
export async function createShift(
  member: TestMember,
  clock: TestClock,
  start: string,
  minutes: number,
): Promise<void> {
  const now = clock.now();
  await clock.set(start);
  await sendTap(member, "in");
  // The clock runs, so the extra seconds keep the first tap's latency from costing a minute.
  await clock.advance({ minutes, seconds: 1 });
  await sendTap(member, "out");
  await clock.set(now);
}

export async function listShifts(
  { client, workplaceId }: TestMember,
  { month = START_TIME.slice(0, 7), membershipId }: { month?: string; membershipId?: string } = {},
): Promise<ShiftDetailResponse[]> {
  const query = { workplaceId, month, membershipId };
  return (await getMonthRecords({ client, query })).data.shifts;
}

export function getClockButton(page: Page, name: "Start work" | "End work"): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function openRecordsTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Records" }).click();
}

/** Returns the calendar cell of a day such as "March 24". */
export function getDayCell(page: Page, day: string): Locator {
  return page.getByRole("button", { name: new RegExp(`day, ${day}\\b`) });
}

/** Resolves once the app could show the response of `operationId` after a restart. */
export async function waitForCachedQuery(page: Page, operationId: string): Promise<void> {
  await page.waitForFunction(
    (id) =>
      Object.keys(localStorage).some(
        (key) => key.startsWith("queryCache:") && localStorage.getItem(key)?.includes(id),
      ),
    operationId,
  );
}
