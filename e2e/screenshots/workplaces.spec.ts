import { capture, test } from "../support";
import { chooseOption, getButton, getField, submitInviteCode } from "../support/forms";

test("first workplace", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createUser({ displayName: "Noor Haddad" }));
  await page.getByText("You’re not in a workplace yet").waitFor();
  await capture(page, "workplaces/picker-empty");

  await submitInviteCode(page, "WM7Q2X");
  await page.getByText("We can’t find that code").waitFor();
  await capture(page, "workplaces/join-unknown-code");

  await getButton(page, "Back").click();
  await page.route("**/workplaces/options", (route) => route.abort());
  await getButton(page, /Create a workplace/).click();
  await getButton(page, "Retry").waitFor();
  await capture(page, "workplaces/create-error");

  await page.unroute("**/workplaces/options");
  await getButton(page, "Retry").click();
  await getField(page, "Workplace name").fill("Olive & Thyme");
  await chooseOption(page, "Currency", "US Dollar");
  await capture(page, "workplaces/create");

  await getButton(page, /^Time zone/).click();
  await page.getByLabel("Search", { exact: true }).fill("eastern");
  await capture(page, "workplaces/time-zones");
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
