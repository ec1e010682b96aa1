import { getNotificationPreferences } from "../src/api/generated/sdk.gen";
import { expect, tapNotification, test } from "./support";
import { createSentContract, openContractToSign } from "./support/contracts";
import { getButton, openSettingsRow } from "./support/forms";
import { expectContractOpen, openAppConnected } from "./support/notifications";

test("a banner arrives live and opens its screen", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const page = await openAppConnected(openApp, worker);

  await createSentContract(admin, worker);
  await getButton(page, /^Contract to sign/).click();

  await expectContractOpen(page);
});

test("the badges follow the inbox when the permission is denied", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const page = await openApp(worker, { notificationPermission: "denied" });
  const getBadgeCount = () => page.evaluate(() => window.fakeNotifications.badgeCount);

  await getButton(page, "Notifications, 1 new").click();
  await expect.poll(getBadgeCount).toBe(1);
  await page.getByText("Mark all read").click();

  await expect.poll(getBadgeCount).toBe(0);
});

test("reading on one phone clears the bell on another", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const otherPage = await openAppConnected(openApp, worker);
  await expect(getButton(otherPage, "Notifications, 1 new")).toBeVisible();
  const page = await openApp(worker);

  await getButton(page, "Notifications, 1 new").click();
  await getButton(page, /^Unread, Contract to sign/).click();

  await expect(getButton(otherPage, "Notifications")).toBeVisible();
});

test("a tapped push opens its screen", async ({ accounts, openApp, server }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const page = await openApp(worker);
  await getButton(page, "Notifications, 1 new").waitFor();

  const [push] = await server.listPushes(worker.id);
  await tapNotification(page, push.data);

  await expectContractOpen(page);
});

test("a push starts the app in its own workplace", async ({ accounts, openApp, server }) => {
  const cafeWorker = await accounts.createWorker(await accounts.createAdmin());
  const shopAdmin = await accounts.createAdmin({ workplace: { name: "Harbor Bikes" } });
  await createSentContract(shopAdmin, await accounts.createWorker(shopAdmin, { user: cafeWorker }));
  const [push] = await server.listPushes(cafeWorker.id);

  const page = await openApp(cafeWorker, { initialNotification: push.data });

  await expectContractOpen(page);
  await getButton(page, "Back").click();
  await expect(getButton(page, /Harbor Bikes/)).toBeVisible();
});

test("a category that is off sends no push but fills the inbox", async ({
  accounts,
  openApp,
  server,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const page = await openAppConnected(openApp, worker);
  await openSettingsRow(page, /^Notifications/);
  await page.getByRole("switch", { name: "Contracts" }).click();
  await expect
    .poll(async () => (await getNotificationPreferences({ client: worker.client })).data.contracts)
    .toBe(false);

  await createSentContract(admin, worker);

  await expect.poll(() => page.evaluate(() => window.fakeNotifications.badgeCount)).toBe(1);
  expect(await server.listPushes(worker.id)).toEqual([]);
});

test("allowing alerts registers the device", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin(), {
    notificationPermission: "undetermined",
  });
  await getButton(page, "Notifications").click();
  const registration = page.waitForResponse(
    (response) => response.url().endsWith("/devices") && response.request().method() === "POST",
  );

  await getButton(page, "Turn on").click();

  expect((await registration).status()).toBe(204);
});

test("opening a contract from Home marks its notification read", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const page = await openApp(worker);
  await getButton(page, "Notifications, 1 new").waitFor();

  await openContractToSign(page);
  await getButton(page, "Back").click();

  await expect(getButton(page, "Notifications")).toBeVisible();
});
