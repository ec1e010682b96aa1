import { expect, setOffline, test } from "./support";

const LABELS = ["Bibimbap", "Tacos", "Pho"];

test("acceptance 11: Pick shows one of the 3 options", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await page.getByRole("button", { name: "What to eat" }).click();
  for (const label of LABELS) {
    await page.getByLabel("Add an option").fill(label);
    await page.getByRole("button", { name: "Add", exact: true }).click();
    await expect(page.getByRole("button", { name: `Remove ${label}` })).toBeVisible();
  }

  await page.getByRole("button", { name: "Pick" }).click();

  await expect(page.getByText("Today it’s")).toBeVisible();
  await expect(page.getByRole("heading", { name: new RegExp(LABELS.join("|")) })).toBeVisible();
});

test("an admin picks after an offline restart", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await page.getByRole("button", { name: "What to eat" }).click();
  await page.getByRole("button", { name: "Pizza" }).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Pizza"));
  await setOffline(page, true);
  await page.reload();

  await page.getByRole("button", { name: "What to eat" }).click();
  await page.getByRole("button", { name: "Pick" }).click();

  await expect(page.getByRole("heading", { name: "Pizza" })).toBeVisible();
});
