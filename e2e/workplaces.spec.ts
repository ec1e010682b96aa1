import { getMe } from "../src/api/generated/sdk.gen";
import { expect, test } from "./support";
import {
  chooseOption,
  createAccount,
  getButton,
  getField,
  openSettingsRow,
  submitInviteCode,
} from "./support/forms";

test("a new user creates a workplace, and a second new user joins it by code", async ({
  accounts,
  openApp,
}) => {
  const adminPage = await openApp();
  await createAccount(adminPage, accounts, "Dana Ortiz");
  await getButton(adminPage, /Create a workplace/).click();
  await getField(adminPage, "Workplace name").fill("행복카페");
  await chooseOption(adminPage, "Time zone", "Seoul");
  await chooseOption(adminPage, "Currency", "KRW");
  const [response] = await Promise.all([
    adminPage.waitForResponse("**/workplaces"),
    getButton(adminPage, "Create workplace").click(),
  ]);
  const { workplace } = await response.json();
  expect(workplace).toMatchObject({ timeZone: "Asia/Seoul", currency: "KRW" });
  await expect(adminPage.getByRole("tab", { name: "Workers" })).toBeVisible();

  const workerPage = await openApp();
  await createAccount(workerPage, accounts, "Mina Kim");
  await submitInviteCode(workerPage, workplace.inviteCode.toLowerCase());

  await expect(workerPage.getByText("Welcome to 행복카페")).toBeVisible();
  await expect(workerPage.getByRole("tab", { name: "Records" })).toBeVisible();
});

test("acceptance check 12: an expired invite code shows an error and creates no membership", async ({
  accounts,
  openApp,
  clock,
}) => {
  const admin = await accounts.createAdmin();
  const user = await accounts.createUser();
  await clock.advance({ hours: 7 * 24, minutes: 1 });
  const page = await openApp(user);

  await submitInviteCode(page, admin.membership.workplace.inviteCode);

  await expect(page.getByText("That code has expired")).toBeVisible();
  expect((await getMe({ client: user.client })).data.memberships).toEqual([]);
});

test("switching workplace changes the tabs to those of the role there", async ({
  accounts,
  openApp,
}) => {
  const worker = await accounts.createWorker(await accounts.createAdmin());
  await accounts.createAdmin({ user: worker, workplace: { name: "Harbor Books" } });
  const page = await openApp(worker);
  await openSettingsRow(page, /^Workplaces/);

  await page.getByRole("radio", { name: "Harbor Books" }).click();

  await expect(page.getByRole("tab", { name: "Payroll" })).toBeVisible();
});
