import { capture, setOffline, test } from "../support";
import { createSentContract } from "../support/contracts";
import { getButton, openSettingsRow } from "../support/forms";
import { openAppConnected } from "../support/notifications";

const INBOX_URL = "**/notifications";
const PREFERENCES_URL = "**/notifications/preferences";

for (const name of ["mina", "dana"]) {
  test(`inbox of ${name}`, async ({ accounts, openApp }) => {
    const user = await accounts.signInDemoUser(name);
    const page = await openApp(user, { notificationPermission: "granted" });
    await getButton(page, /^Notifications/).click();
    await page.getByText(/\d unread|caught up/).waitFor();
    await capture(page, `notifications/inbox-${name}`, { hasVariants: true, hasAxeScan: true });
  });
}

test("inbox across workplaces, offline", async ({ accounts, openApp }) => {
  const cafeAdmin = await accounts.createAdmin();
  const shopAdmin = await accounts.createAdmin({ workplace: { name: "Harbor Bikes" } });
  const worker = await accounts.createWorker(cafeAdmin);
  await createSentContract(cafeAdmin, worker);
  await createSentContract(shopAdmin, await accounts.createWorker(shopAdmin, { user: worker }));
  const page = await openApp(worker, { notificationPermission: "undetermined" });
  await getButton(page, "Notifications, 2 new").click();
  await getButton(page, "Not now").waitFor();
  await capture(page, "notifications/inbox-permission", { hasVariants: true, hasAxeScan: true });

  await getButton(page, "Not now").click();
  await setOffline(page, true);
  await page.getByText("You’re offline").last().waitFor();
  await capture(page, "notifications/inbox-offline");
});

test("inbox without entries", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin(), {
    notificationPermission: "granted",
    beforeLaunch: (newPage) => newPage.route(INBOX_URL, () => {}),
  });
  await getButton(page, "Notifications").click();
  await capture(page, "notifications/inbox-loading");

  await page.route(INBOX_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await getButton(page, "Notifications").click();
  await getButton(page, "Retry").waitFor();
  await capture(page, "notifications/inbox-error");

  await page.unroute(INBOX_URL);
  await getButton(page, "Retry").click();
  await page.getByText("Nothing here yet").waitFor();
  await capture(page, "notifications/inbox-empty");
});

test("banner", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const page = await openAppConnected(openApp, worker);
  await createSentContract(admin, worker);
  await getButton(page, "Notifications, 1 new").waitFor();
  await capture(page, "notifications/banner");
});

for (const permission of ["granted", "undetermined", "denied"] as const) {
  test(`settings with the permission ${permission}`, async ({ accounts, openApp }) => {
    const page = await openApp(await accounts.createAdmin(), {
      notificationPermission: permission,
    });
    await openSettingsRow(page, /^Notifications/);
    await page.getByRole("switch", { name: "Payroll" }).click();
    await capture(page, `notifications/settings-${permission}`, {
      hasVariants: permission === "denied",
      hasAxeScan: true,
    });
  });
}

test("settings that fail to load", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin(), {
    notificationPermission: "granted",
    beforeLaunch: (newPage) =>
      newPage.route(PREFERENCES_URL, (route) => route.fulfill({ status: 500 })),
  });
  await openSettingsRow(page, /^Notifications/);
  await getButton(page, "Retry").waitFor();
  await capture(page, "notifications/settings-error");
});
