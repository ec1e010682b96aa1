import { getMe } from "../src/api/generated/sdk.gen";
import { expect, setOffline, test } from "./support";
import { createSentContract } from "./support/contracts";
import { getButton, openSettingsRow } from "./support/forms";

test("a chosen language applies to open tabs, the inbox and the next launch", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  await createSentContract(admin, worker);
  const page = await openApp(worker);
  await getButton(page, /^Notifications/).click();
  await expect(page.getByText("Contract to sign")).toBeVisible();
  await getButton(page, "Back").click();

  await openSettingsRow(page, /^Language/);
  await page.getByRole("radio", { name: "한국어" }).click();
  await getButton(page, "뒤로").click();
  await page.getByRole("tab", { name: "홈" }).click();
  await expect(page.getByText("3월 24일 수요일")).toBeVisible();
  await getButton(page, /^알림/).first().click();
  await expect(page.getByText("서명할 근로계약서")).toBeVisible();

  await page.reload();
  await expect(getButton(page, "출근하기")).toBeVisible();
});

test("a language chosen offline reaches the server after reconnecting", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const page = await openApp(admin);
  await openSettingsRow(page, /^Language/);
  await setOffline(page, true);

  await page.getByRole("radio", { name: "Español" }).click();
  await expect(page.getByRole("heading", { name: "Idioma" })).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await getMe({ client: admin.client })).data.user.language)
    .toBe("es");
});
