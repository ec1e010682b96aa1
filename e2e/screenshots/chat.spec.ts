import { deleteMessage, listMessages } from "../../src/api/generated/sdk.gen";
import {
  capture,
  choosePhotos,
  createPhotoFile,
  expect,
  setOffline,
  tapNotification,
  test,
} from "../support";
import {
  getBubble,
  getChannelId,
  getThreadRow,
  openMessagesTab,
  openThread,
  postMessages,
  sendText,
} from "../support/chat";
import { getButton } from "../support/forms";
import { defineLoadStateTests } from "../support/states";

const GRANTED = { notificationPermission: "granted" } as const;

test("thread list, channel and sheets", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"), GRANTED);
  const getLastButton = (name: string) => page.getByRole("button", { name }).last();
  await openMessagesTab(page);
  await expect(getThreadRow(page, "Dana Ortiz")).toBeVisible();
  await capture(page, "chat/list");

  await getThreadRow(page, "Juniper Café").click();
  await expect(page.getByText("7 members")).toBeVisible();
  await capture(page, "chat/channel");

  await getBubble(page, "Looks great.*").click();
  await capture(page, "chat/actions");
  await getLastButton("See who has read it").click();
  await capture(page, "chat/readers");
  await getLastButton("Close").click();

  await getBubble(page, "Looks great.*").click();
  await getLastButton("Delete for everyone").click();
  await capture(page, "chat/delete");
  await getLastButton("Cancel").click();

  await getBubble(page, "Can anyone cover.*").click();
  await getLastButton("Report").click();
  await capture(page, "chat/report");
  await getLastButton("Close").click();

  await getLastButton("Photo from Dana Ortiz").click();
  await capture(page, "chat/photo-viewer");
  await getLastButton("Close").click();

  await getLastButton("2 comments").click();
  await expect(getBubble(page, "Bottom shelf.*")).toBeVisible();
  await capture(page, "chat/comments");
});

test("direct thread, offline and with a draft", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"), GRANTED);
  await openThread(page, "Dana Ortiz");
  await expect(page.getByText(/· Read$/)).toBeVisible();
  await capture(page, "chat/direct");
  await getButton(page, "Mute").click();
  await expect(getButton(page, "Unmute")).toBeVisible();
  await capture(page, "chat/muted");

  await setOffline(page, true);
  await sendText(page, "Thank you!");
  await page.getByRole("button", { name: "Add a photo" }).click();
  const files = [await createPhotoFile(page), await createPhotoFile(page, { label: "Rota" })];
  await choosePhotos(page.getByRole("button", { name: "Choose from your photos" }), files);
  await page
    .getByRole("textbox")
    .fill("Here is the rota I meant. I marked the two days I can swap.");
  await expect(page.getByRole("button", { name: "Remove Photo 2" })).toBeVisible();
  await capture(page, "chat/offline-draft");

  await page.getByRole("button", { name: "Back" }).click();
  await capture(page, "chat/list-unsent");
});

test("new message", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"), GRANTED);
  await openMessagesTab(page);
  await page.getByRole("button", { name: "New message" }).click();
  await expect(page.getByRole("button", { name: "Priya Nair", exact: true })).toBeVisible();
  await capture(page, "chat/new-message");

  await page.getByRole("searchbox").fill("zed");
  await capture(page, "chat/new-message-no-match");
});

test("empty workplace", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await openMessagesTab(page);
  await expect(getThreadRow(page, "Juniper Café")).toBeVisible();
  await capture(page, "chat/list-empty");

  await getThreadRow(page, "Juniper Café").click();
  await expect(page.getByText(/^Say hello/)).toBeVisible();
  await capture(page, "chat/channel-empty");
});

test("long text, a tombstone, a comment and an upload", async ({ accounts, openApp, server }) => {
  const name = "The Juniper Street Bakery and Coffee Roasters";
  const admin = await accounts.createAdmin({
    displayName: "Maximiliana Featherstonehaugh-Oyelaran",
    workplace: { name },
  });
  const worker = await accounts.createWorker(admin);
  const link = `https://example.com/${"schedule".repeat(8)}`;
  const [first, second] = await postMessages(server, admin, [`Next week: ${link}`, "Wrong chat"]);
  await deleteMessage({ client: admin.client, path: { messageId: second?.id ?? "" } });
  await postMessages(server, admin, ["Friday has changed."], { parentId: first?.id });
  const page = await openApp(worker, {
    beforeLaunch: (page) => page.route("**/media", () => {}),
  });

  await openThread(page, name);
  await page.getByRole("button", { name: "Add a photo" }).click();
  const file = await createPhotoFile(page, { width: 1600, height: 800 });
  await choosePhotos(page.getByRole("button", { name: "Take a photo" }), [file]);
  await expect(page.getByRole("button", { name: "Remove Photo 1" })).toBeVisible();
  await sendText(page, "Seen, thanks.");

  await capture(page, "chat/channel-long-text");
});

test("former member", async ({ accounts, openApp }) => {
  const threadId = await getChannelId(await accounts.signInDemoUser("dana"));
  const page = await openApp(await accounts.signInDemoUser("leo"), {
    initialNotification: { type: "chat_message", threadId },
  });
  await expect(page.getByText("Messages are for current members")).toBeVisible();
  await capture(page, "chat/former-member");
});

defineLoadStateTests([
  { name: "chat/list", userName: "mina", urlPattern: /\/threads\?/, open: openMessagesTab },
  {
    name: "chat/channel",
    userName: "mina",
    urlPattern: /\/messages/,
    open: (page) => openThread(page),
  },
  {
    name: "chat/comments",
    userName: "mina",
    urlPattern: /\/messages/,
    // An open thread already holds its comments, so only a notification opens them without data.
    async open(page, user) {
      const threadId = await getChannelId(user);
      const { data } = await listMessages({ client: user.client, path: { threadId } });
      const parentId = data.items.find((message) => message.parentId)?.parentId;
      await tapNotification(page, { type: "chat_message", threadId, parentId });
    },
  },
  {
    name: "chat/new-message",
    userName: "mina",
    urlPattern: /\/memberships\?/,
    open: (page) => openMessagesTab(page).then(() => getButton(page, "New message").click()),
  },
]);
