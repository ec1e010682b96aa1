import { expect, test } from "./support";

test("an inquiry is listed and emailed to the operator", async ({ accounts, openApp, server }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Contact support" }).click();
  await page.getByRole("button", { name: "Write to support" }).click();

  await page.getByLabel("Your message").fill("The camera stays black.");
  await page.getByRole("button", { name: "Send" }).click();

  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();
  const [email] = await server.listEmails("support@example.com");
  expect(email?.body).toContain("The camera stays black.");
});
