import { signOut } from "../src/api/generated/sdk.gen";
import { expect, setOffline, test } from "./support";
import {
  createShift,
  getClockButton,
  getDayCell,
  listShifts,
  openRecordsTab,
  sendTap,
  waitForCachedQuery,
} from "./support/attendance";

async function listEventTypes(worker) {
  return (await listShifts(worker)).flatMap((shift) => shift.events.map((event) => event.type));
}

test("acceptance 1: Start work writes an in event and flips the button", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker);

  await getClockButton(page, "Start work").click();

  await expect(getClockButton(page, "End work")).toBeVisible();
  await expect.poll(() => listEventTypes(worker)).toEqual(["in"]);
});

test("acceptance 2: End work after 95 minutes shows 1h35m on the day", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker);
  await expect(getClockButton(page, "Start work")).toBeVisible();
  await sendTap(worker, "in", 95);

  await getClockButton(page, "End work").click();

  await openRecordsTab(page);
  await expect(getDayCell(page, "March 24")).toContainText("1h35m");
  expect(await listShifts(worker)).toMatchObject([{ minutes: 95 }]);
});

test("acceptance 3: a tap 10 seconds after the last writes no event", async ({
  accounts,
  clock,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker);
  await getClockButton(page, "Start work").click();
  await expect.poll(() => listEventTypes(worker)).toEqual(["in"]);
  await clock.advance({ seconds: 10 });

  await getClockButton(page, "End work").click();

  await expect(page.getByText(/You can end work in \d+ seconds/)).toBeVisible();
  await expect(getClockButton(page, "End work")).toBeVisible();
  expect(await listEventTypes(worker)).toEqual(["in"]);
});

test("acceptance 4: Records totals the month and estimates its pay", async ({
  accounts,
  clock,
  openApp,
}) => {
  const admin = await accounts.createAdmin({ workplace: { currency: "KRW" } });
  const worker = await accounts.createWorker(admin, { hourlyRate: 10000 });
  await createShift(worker, clock, "2027-03-02T09:00:00-05:00", 480);
  await createShift(worker, clock, "2027-03-03T09:00:00-05:00", 240);
  const page = await openApp(worker);

  await openRecordsTab(page);

  await expect(page.getByText("720 minutes")).toBeVisible();
  await expect(page.getByText("₩120,000", { exact: true })).toBeVisible();
});

test("acceptance 9: an offline tap shows Pending sync and is stored on reconnect", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker);
  await expect(getClockButton(page, "Start work")).toBeVisible();
  await setOffline(page, true);

  await getClockButton(page, "Start work").click();
  await expect(page.getByText("Pending sync")).toBeVisible();
  expect(await listEventTypes(worker)).toEqual([]);
  await setOffline(page, false);

  await expect(page.getByText("Pending sync")).toBeHidden();
  await expect.poll(() => listEventTypes(worker)).toEqual(["in"]);
  await expect(getClockButton(page, "End work")).toBeVisible();
});

test("a day tapped offline, across cold starts, keeps its length", async ({
  accounts,
  clock,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker);
  await waitForCachedQuery(page, "getAttendanceStatus");
  await setOffline(page, true);

  await page.reload();
  await getClockButton(page, "Start work").click();
  await expect(getClockButton(page, "End work")).toBeVisible();
  await clock.advance({ hours: 8, seconds: 5 });
  await page.reload();
  await getClockButton(page, "End work").click();
  await expect(page.getByLabel("Today, 8 hours")).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => listShifts(worker))
    .toMatchObject([{ minutes: 480, isRecordedOffline: true }]);
});

test("a queued tap outlives an expired session and syncs after sign-in", async ({
  accounts,
  openApp,
}) => {
  const password = "correct horse battery";
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin, { password });
  const page = await openApp(worker);
  await expect(getClockButton(page, "Start work")).toBeVisible();
  await setOffline(page, true);
  await getClockButton(page, "Start work").click();
  await expect(page.getByText("Pending sync")).toBeVisible();
  await signOut({ client: worker.client });
  await setOffline(page, false);

  await page.getByLabel("Email", { exact: true }).fill(worker.email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(getClockButton(page, "End work")).toBeVisible();
  await expect
    .poll(() => listShifts(admin, { membershipId: worker.membership.id }))
    .toHaveLength(1);
});

test("a phone in another zone with a wrong clock shows workplace time", async ({
  accounts,
  clock,
  openApp,
}) => {
  await clock.set("2027-03-06T05:30:00Z");
  const admin = await accounts.createAdmin({ workplace: { timeZone: "Asia/Dubai" } });
  const page = await openApp(await accounts.createWorker(admin), {
    contextOptions: { timezoneId: "Asia/Kolkata" },
    beforeLaunch: (newPage) => newPage.clock.setSystemTime("2027-03-05T02:00:00Z"),
  });
  await expect(page.getByText("Saturday, March 6")).toBeVisible();
  await setOffline(page, true);

  await getClockButton(page, "Start work").click();

  await expect(page.getByLabel("Started, 9:30 AM")).toBeVisible();
});

test("a tap that conflicts with another phone's is explained and can be dismissed", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  const page = await openApp(worker);
  await expect(getClockButton(page, "Start work")).toBeVisible();
  await page.route("**/attendance/status*", (route) => route.abort());
  await sendTap(worker, "in", 30);
  await setOffline(page, true);
  await getClockButton(page, "Start work").click();
  await page.unrouteAll();
  await setOffline(page, false);

  await expect(page.getByText("A shift was already open.")).toBeVisible();
  await openRecordsTab(page);
  await getDayCell(page, "March 24").click();
  await page.getByRole("button", { name: "Dismiss", exact: true }).click();
  await page.getByRole("button", { name: "Dismiss tap" }).click();

  await expect(page.getByText("Settled")).toBeVisible();
});
