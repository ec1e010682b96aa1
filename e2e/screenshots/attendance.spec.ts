import { capture, expect, setOffline, test } from "../support";
import { getClockButton, getDayCell, openRecordsTab, sendTap } from "../support/attendance";
import { defineLoadStateTests, LONG_NAME } from "../support/states";

test("Home, Records and Day detail", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await expect(page.getByText(/so far/)).toBeVisible();
  await capture(page, "home/off");

  await openRecordsTab(page);
  await expect(page.getByText("Total time")).toBeVisible();
  await capture(page, "records/month");

  await getDayCell(page, "March 17").click();
  await expect(page.getByText("Recorded offline")).toBeVisible();
  await capture(page, "records/day");
});

test("working", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("priya"));
  await expect(page.getByText(/so far/)).toBeVisible();
  await capture(page, "home/working");

  await openRecordsTab(page);
  await getDayCell(page, "March 24").click();
  await expect(page.getByText("Counts once it ends")).toBeVisible();
  await capture(page, "records/day-working");
});

test("offline", async ({ accounts, clock, openApp }) => {
  await clock.set("2027-03-24T09:02:00-04:00");
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await expect(page.getByText(/so far/)).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(/You can still start/)).toBeVisible();
  await capture(page, "home/offline");

  await getClockButton(page, "Start work").click();
  await getClockButton(page, "End work").click();
  await expect(page.getByText("You’ve just started work")).toBeVisible();
  await capture(page, "home/double-tap");

  await clock.advance({ hours: 3, minutes: 35 });
  await expect(page.getByText("3h35m")).toBeVisible();
  await capture(page, "home/pending-sync");

  await openRecordsTab(page);
  await expect(page.getByText("Start at 9:02 AM")).toBeVisible();
  await capture(page, "records/month-pending-sync");
});

test("a forgotten clock-out", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("tom"));
  await expect(page.getByText("Did you forget to end work?")).toBeVisible();
  await capture(page, "home/needs-correction");

  await openRecordsTab(page);
  await expect(page.getByText("Total time")).toBeVisible();
  await capture(page, "records/month-needs-correction");
});

test("a former member", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("leo"));
  await expect(page.getByText(/You no longer work at/)).toBeVisible();
  await capture(page, "records/former-member");
});

test("a new worker without a rate", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await expect(page.getByText(/Rate not set/)).toBeVisible();
  await capture(page, "home/first-day");

  await openRecordsTab(page);
  await expect(page.getByText("No shifts this month")).toBeVisible();
  await capture(page, "records/month-empty");

  await getDayCell(page, "March 23").click();
  await expect(page.getByText("No shifts on this day")).toBeVisible();
  await capture(page, "records/day-empty");
});

test("a conflict and a flagged shift", async ({ accounts, openApp }) => {
  const worker = await accounts.createWorker(await accounts.createAdmin(), { hourlyRate: 1850 });
  await sendTap(worker, "in", 21 * 60);
  await sendTap(worker, "in", 20 * 60);
  await sendTap(worker, "out", 60);
  const page = await openApp(worker);
  await expect(page.getByText("A shift was already open.")).toBeVisible();
  await capture(page, "home/conflict");

  await openRecordsTab(page);
  await expect(page.getByText(/These totals include/)).toBeVisible();
  await capture(page, "records/month-flagged");

  await getDayCell(page, "March 23").click();
  await expect(page.getByText("History")).toBeVisible();
  await capture(page, "records/day-conflict");
});

test("a closed month", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"), {
    beforeLaunch: (newPage) =>
      newPage.route("**/shifts?*month=2027-02*", async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), isClosed: true } });
      }),
  });
  await openRecordsTab(page);
  await page.getByRole("button", { name: "Previous month" }).click();
  await expect(page.getByText(/February is closed/)).toBeVisible();
  await capture(page, "records/month-closed");
});

test("long names and two workplaces", async ({ accounts, openApp }) => {
  const cafeWorker = await accounts.createWorker(await accounts.createAdmin(), {
    displayName: LONG_NAME,
  });
  await sendTap(cafeWorker, "in", 90);
  const workplace = { name: "The Harbor Street Bookshop and Reading Room", currency: "KRW" };
  const shopAdmin = await accounts.createAdmin({ workplace });
  const worker = await accounts.createWorker(shopAdmin, { user: cafeWorker, hourlyRate: 125000 });
  await sendTap(worker, "in", 36 * 60);
  await sendTap(worker, "out", 21 * 60);
  const page = await openApp(worker);
  await expect(page.getByText("You’re still working at Juniper Café")).toBeVisible();
  await capture(page, "home/long-text");

  await openRecordsTab(page);
  await expect(page.getByText("Total time")).toBeVisible();
  await capture(page, "records/month-long-text");
});

defineLoadStateTests([
  { name: "home/worker", userName: "mina", urlPattern: /\/attendance\/status\?/ },
  { name: "records/month", userName: "mina", urlPattern: /\/shifts\?/, open: openRecordsTab },
  {
    name: "records/day",
    userName: "mina",
    urlPattern: /\/shifts\?/,
    open: (page) => openRecordsTab(page).then(() => getDayCell(page, "March 17").click()),
  },
]);
