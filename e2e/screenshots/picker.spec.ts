import { capture, expect, test } from "../support";
import { getButton } from "../support/forms";
import { captureBusyState, defineLoadStateTests } from "../support/states";

test("picker", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await getButton(page, "What to eat").click();
  await expect(page.getByText("5 options")).toBeVisible();
  await capture(page, "picker/ready");

  await getButton(page, "Pick").click();
  await expect(page.getByText("Today it’s")).toBeVisible();
  await capture(page, "picker/result");

  await page.getByLabel("Add an option").fill("pho");
  await getButton(page, "Add").click();
  await expect(page.getByText("That’s already on your list.")).toBeVisible();
  await capture(page, "picker/duplicate");
});

test("picker without options", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await getButton(page, "What to eat").click();
  await expect(page.getByText("No options yet")).toBeVisible();
  await capture(page, "picker/empty");
});

test("picker with long text", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await getButton(page, "What to eat").click();
  await page.getByLabel("Add an option").fill("Grandmother’s Käsespätzle bowl");
  await captureBusyState(getButton(page, "Add"), "picker/busy", /\/food-options$/);
  await getButton(page, "Pick").click();
  await capture(page, "picker/long-text");
});

defineLoadStateTests([
  {
    name: "picker/options",
    userName: "mina",
    urlPattern: /\/food-options$/,
    open: (page) => getButton(page, "What to eat").click(),
  },
]);
