import { listMessages } from "../src/api/generated/sdk.gen";
import {
  choosePhotos,
  expect,
  setOffline,
  tapNotification,
  test as base,
  type TestMember,
} from "./support";
import {
  getBubble,
  getChannelId,
  getThreadRow,
  openMessagesTab,
  openThread,
  postMessages,
  sendText,
} from "./support/chat";

const test = base.extend<{ dana: TestMember; mina: TestMember }>({
  dana: async ({ accounts }, use) => use(await accounts.createAdmin()),
  mina: async ({ accounts, dana }, use) => use(await accounts.createWorker(dana)),
});

async function listChannelTexts(member: TestMember) {
  const path = { threadId: await getChannelId(member) };
  const { data } = await listMessages({ client: member.client, path });
  return data.items.map((message) => message.text);
}

function createTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `Note ${index + 1}`);
}

test("acceptance check 10: the other member gets a push and sees the photo", async ({
  openApp,
  server,
  dana,
  mina,
}) => {
  const [danaPage, minaPage] = await Promise.all([openApp(dana), openApp(mina)]);
  await Promise.all([openThread(danaPage), openThread(minaPage)]);

  await danaPage.getByRole("button", { name: "Add a photo" }).click();
  await choosePhotos(danaPage.getByRole("button", { name: "Choose from your photos" }));
  await expect(danaPage.getByRole("button", { name: "Remove Photo 1" })).toBeVisible();
  await danaPage.getByRole("button", { name: "Send", exact: true }).click();

  const photo = minaPage.getByRole("button", { name: "Photo from Dana Ortiz", exact: true });
  await expect(photo.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  await expect
    .poll(() => server.listPushes(mina.id))
    .toMatchObject([{ title: "Juniper Café", body: "Dana Ortiz: Sent a photo" }]);
  await expect(danaPage.getByRole("button", { name: /Read by 1/ })).toBeVisible();
});

test("a message written offline survives a restart and is sent once", async ({ openApp, mina }) => {
  const page = await openApp(mina);
  await openThread(page);
  await setOffline(page, true);
  await sendText(page, "Running late");
  await page.getByRole("button", { name: "Not sent · Retry" }).click();

  await page.waitForFunction(() => JSON.stringify(localStorage).includes("listThreads"));
  await page.reload();
  await openThread(page);
  await expect(page.getByRole("button", { name: "Not sent · Retry" })).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await listChannelTexts(mina)).toEqual(["Running late"]);
});

test("Retry sends a photo whose upload was refused", async ({ openApp, mina }) => {
  const page = await openApp(mina);
  await openThread(page);
  await page.route("**/media", (route) => route.fulfill({ status: 413 }), { times: 1 });
  await page.getByRole("button", { name: "Add a photo" }).click();
  await choosePhotos(page.getByRole("button", { name: "Take a photo" }));
  await expect(page.getByRole("button", { name: "Remove Photo 1" })).toBeVisible();
  await sendText(page, "Broken grinder");

  await page.getByRole("button", { name: "Not sent · Retry" }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await listChannelTexts(mina)).toEqual(["Broken grinder"]);
});

test("recent history is readable offline after a restart", async ({
  openApp,
  server,
  dana,
  mina,
}) => {
  await postMessages(server, dana, ["Door code is 4821", "Thanks"]);
  const page = await openApp(mina);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Door code is 4821"));

  await setOffline(page, true);
  await page.reload();
  await openThread(page);

  await expect(getBubble(page, "Door code is 4821")).toBeVisible();
});

test("a first direct message reaches the colleague's list with its count", async ({
  openApp,
  dana,
  mina,
}) => {
  const [danaPage, minaPage] = await Promise.all([openApp(dana), openApp(mina)]);
  await Promise.all([openMessagesTab(danaPage), openMessagesTab(minaPage)]);

  await minaPage.getByRole("button", { name: "New message" }).click();
  await minaPage.getByRole("searchbox").fill("dana");
  await minaPage.getByRole("button", { name: /Dana Ortiz/ }).click();
  await sendText(minaPage, "Can we talk?");

  await expect(getThreadRow(danaPage, "Mina Kim")).toHaveAccessibleName(/1 unread, Can we talk\?/);
  await getThreadRow(danaPage, "Mina Kim").click();
  await expect(minaPage.getByText(/· Read$/)).toBeVisible();
});

test("the push of a comment opens its comment view", async ({ openApp, server, dana, mina }) => {
  const [parent] = await postMessages(server, mina, ["Who has the keys?", ...createTexts(60)]);
  await postMessages(server, dana, ["I do"], { parentId: parent?.id });
  const page = await openApp(mina);
  await openMessagesTab(page);

  await tapNotification(page, (await server.listPushes(mina.id))[0]?.data ?? {});

  await expect(getBubble(page, "Who has the keys\\?")).toBeVisible();
  await expect(getBubble(page, "I do")).toBeVisible();
});

test("scrolling up loads the history to its start", async ({ openApp, server, dana, mina }) => {
  await postMessages(server, dana, createTexts(120));
  const page = await openApp(mina);
  await openThread(page);
  await getBubble(page, "Note 120").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getBubble(page, "Note 1")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await page.getByRole("button", { name: "Go to the latest message" }).click();
  await expect(getBubble(page, "Note 120")).toBeInViewport();
});

test("New messages scrolls to the first unread one", async ({ openApp, server, dana, mina }) => {
  await postMessages(server, dana, createTexts(45));
  const page = await openApp(mina);
  await openThread(page);

  await page.getByRole("button", { name: "New messages" }).click();

  await expect(getBubble(page, "Note 1")).toBeInViewport();
});

test("a phone that was offline drops a removed message", async ({
  openApp,
  server,
  dana,
  mina,
}) => {
  await postMessages(server, mina, ["Wrong chat", "Sorry"]);
  const [danaPage, minaPage] = await Promise.all([openApp(dana), openApp(mina)]);
  await Promise.all([openThread(danaPage), openThread(minaPage)]);
  await expect(getBubble(minaPage, "Wrong chat")).toBeVisible();
  await setOffline(minaPage, true);

  await getBubble(danaPage, "Wrong chat").click();
  await danaPage.getByRole("button", { name: "Remove from the channel" }).click();
  await danaPage.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(danaPage.getByText("Removed by a manager")).toBeVisible();
  await setOffline(minaPage, false);

  await expect(minaPage.getByText("Removed by a manager")).toBeVisible();
  await expect(minaPage.getByText("Wrong chat")).toHaveCount(0);
});
