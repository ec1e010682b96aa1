import { deleteMessage } from "../../src/api/generated/sdk.gen";
import { capture, choosePhotos, createPhotoFile, expect, setOffline, test } from "../support";
import {
  getBubble,
  getChannelId,
  getThreadRow,
  openMessagesTab,
  openThread,
  postMessages,
  sendText,
} from "../support/chat";

const WITH_VARIANTS = { hasVariants: true };
const GRANTED = { notificationPermission: "granted" } as const;

test("thread list, channel and sheets", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"), GRANTED);
  const getButton = (name: string | RegExp) => page.getByRole("button", { name }).last();
  await openMessagesTab(page);
  await expect(getThreadRow(page, "Dana Ortiz")).toBeVisible();
  await capture(page, "chat/list", WITH_VARIANTS);

  await getThreadRow(page, "Juniper Café").click();
  await expect(page.getByText("7 members")).toBeVisible();
  await capture(page, "chat/channel", WITH_VARIANTS);

  await getBubble(page, "Looks great.*").click();
  await capture(page, "chat/actions");
  await getButton("See who has read it").click();
  await capture(page, "chat/readers");
  await getButton("Close").click();

  await getBubble(page, "Looks great.*").click();
  await getButton("Delete for everyone").click();
  await capture(page, "chat/delete");
  await getButton("Cancel").click();

  await getBubble(page, "Can anyone cover.*").click();
  await getButton("Report").click();
  await capture(page, "chat/report");
  await getButton("Close").click();

  await getButton("Photo from Dana Ortiz").click();
  await capture(page, "chat/photo-viewer");
  await getButton("Close").click();

  await getButton("2 comments").click();
  await expect(getBubble(page, "Bottom shelf.*")).toBeVisible();
  await capture(page, "chat/comments", WITH_VARIANTS);
});

test("direct thread, offline and with a draft", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"), GRANTED);
  await openThread(page, "Dana Ortiz");
  await expect(page.getByText(/· Read$/)).toBeVisible();
  await capture(page, "chat/direct");

  await setOffline(page, true);
  await sendText(page, "Thank you!");
  await page.getByRole("button", { name: "Add a photo" }).click();
  const files = [await createPhotoFile(page), await createPhotoFile(page, { label: "Rota" })];
  await choosePhotos(page.getByRole("button", { name: "Choose from your photos" }), files);
  await page
    .getByRole("textbox")
    .fill("Here is the rota I meant. I marked the two days I can swap.");
  await expect(page.getByRole("button", { name: "Remove Photo 2" })).toBeVisible();
  await capture(page, "chat/offline-draft", WITH_VARIANTS);

  await page.getByRole("button", { name: "Back" }).click();
  await capture(page, "chat/list-offline");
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

test("loading and errors", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const loadingPage = await openApp(admin, {
    beforeLaunch: (page) => page.route("**/messages*", () => {}),
  });
  await openThread(loadingPage);
  await capture(loadingPage, "chat/channel-loading");

  const failingPage = await openApp(admin, {
    beforeLaunch: (page) => page.route("**/messages*", (route) => route.abort()),
  });
  await openThread(failingPage);
  await expect(failingPage.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(failingPage, "chat/channel-error");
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

  await capture(page, "chat/channel-long-text", WITH_VARIANTS);
});

test("former member", async ({ accounts, openApp }) => {
  const threadId = await getChannelId(await accounts.signInDemoUser("dana"));
  const page = await openApp(await accounts.signInDemoUser("leo"), {
    initialNotification: { type: "chat_message", threadId },
  });
  await expect(page.getByText("Messages have ended")).toBeVisible();
  await capture(page, "chat/former-member");
});
