import { capture, test } from "../support";
import { createSentContract } from "../support/contracts";
import { getButton, openSettingsRow } from "../support/forms";
import { openAppConnected } from "../support/notifications";
import { defineLoadStateTests } from "../support/states";

for (const name of ["mina", "dana"]) {
  test(`inbox of ${name}`, async ({ accounts, openApp }) => {
    const user = await accounts.signInDemoUser(name);
    const page = await openApp(user, { notificationPermission: "granted" });
    await getButton(page, /^Notifications/).click();
    await page
      .getByText(/\d unread|caught up/)
      .last()
      .waitFor();
    await capture(page, `notifications/inbox-${name}`);
  });
}

test("inbox across workplaces", async ({ accounts, openApp }) => {
  const cafeAdmin = await accounts.createAdmin();
  const shopAdmin = await accounts.createAdmin({ workplace: { name: "Harbor Bikes" } });
  const worker = await accounts.createWorker(cafeAdmin);
  await createSentContract(cafeAdmin, worker);
  await createSentContract(shopAdmin, await accounts.createWorker(shopAdmin, { user: worker }));
  const page = await openApp(worker, { notificationPermission: "undetermined" });
  await getButton(page, "Notifications, 2 new").click();
  await getButton(page, "Not now").waitFor();
  await capture(page, "notifications/inbox-permission");
});

test("inbox without entries", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin(), { notificationPermission: "granted" });
  await getButton(page, "Notifications").click();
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
    await capture(page, `notifications/settings-${permission}`);
  });
}

defineLoadStateTests([
  {
    name: "notifications/inbox",
    userName: "mina",
    urlPattern: /\/notifications$/,
    open: (page) => getButton(page, /^Notifications/).click(),
  },
  {
    name: "notifications/settings",
    userName: "mina",
    urlPattern: /\/notifications\/preferences$/,
    open: (page) => openSettingsRow(page, /^Notifications/),
  },
]);
