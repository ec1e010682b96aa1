import { capture, test } from "../support";
import { chooseOption, getButton, getField, submitInviteCode } from "../support/forms";
import { captureBusyState, LONG_NAME } from "../support/states";

test("first workplace", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createUser({ displayName: "Noor Haddad" }));
  await page.getByText("You’re not in a workplace yet").waitFor();
  await capture(page, "workplaces/picker-empty");

  await submitInviteCode(page, "WM7Q2X");
  await page.getByText("We can’t find that code").waitFor();
  await capture(page, "workplaces/join-unknown-code");

  await getButton(page, "Back").click();
  await getButton(page, /Create a workplace/).click();
  await getButton(page, "Create workplace").click();
  await page.getByText("Enter the workplace’s name.").waitFor();
  await capture(page, "workplaces/create-invalid");

  await getField(page, "Workplace name").fill("Olive & Thyme");
  await chooseOption(page, "Currency", "US Dollar");
  await capture(page, "workplaces/create");

  await getButton(page, /^Time zone/).click();
  await page.getByLabel("Search", { exact: true }).fill("eastern");
  await capture(page, "workplaces/time-zones");

  await page.getByRole("radio", { name: "New York" }).click();
  const submitButton = getButton(page, "Create workplace");
  await captureBusyState(submitButton, "workplaces/create-busy", /\/workplaces$/);
});

test("several workplaces", async ({ accounts, openApp }) => {
  const user = await accounts.signInDemoUser("jun");
  const page = await openApp({ ...user, workplaceId: undefined });
  await page.getByText("Choose a workplace").waitFor();
  await capture(page, "workplaces/picker");

  await getButton(page, /Juniper Café/).click();
  await getButton(page, /switch workplace/).click();
  await capture(page, "workplaces/switcher");
});

test("long names", async ({ accounts, openApp }) => {
  const workplace = { name: "The Old Riverside Bakery, Tea Room and Garden Restaurant" };
  const admin = await accounts.createAdmin({ displayName: LONG_NAME, workplace });
  const page = await openApp(admin);
  await getButton(page, /switch workplace/).click();
  await capture(page, "workplaces/switcher-long-text");
});
