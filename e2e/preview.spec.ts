import { expect, test } from "./support";

test.use({ hasDemoData: true });

test("a test login on Sign-in opens the demo workplace", async ({ openApp }) => {
  const page = await openApp(undefined, { hasTestLogins: true });

  await page.getByRole("button", { name: "Test logins" }).click();
  await page.getByRole("button", { name: /Dana Ortiz/ }).click();

  await expect(page.getByRole("tab", { name: /Payroll/ })).toBeVisible();
});
