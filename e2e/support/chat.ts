import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";
import { io } from "socket.io-client";

import { listThreads } from "../../src/api/generated/sdk.gen";
import type { MessageResponse, SendRequest } from "../../src/api/generated/types.gen";
import type { TestMember } from "./Accounts";
import type { DevServer } from "./DevServer";

export async function getChannelId({ client, workplaceId }: TestMember): Promise<string> {
  const { data } = await listThreads({ client, query: { workplaceId } });
  return data.items[0]?.id ?? "";
}

/** Sends `texts` in order from another phone of `sender`, by default to the channel. */
export async function postMessages(
  server: DevServer,
  sender: TestMember,
  texts: string[],
  fields: Partial<SendRequest> = {},
): Promise<MessageResponse[]> {
  const threadId = fields.threadId ?? (await getChannelId(sender));
  const socket = io(server.url, { auth: { token: sender.token }, transports: ["websocket"] });
  const messages: MessageResponse[] = [];
  try {
    for (const text of texts) {
      const request = { ...fields, threadId, text, idempotencyKey: randomUUID() };
      const ack = await socket.emitWithAck("message:send", request);
      expect(ack.error).toBeUndefined();
      messages.push(ack.data);
    }
  } finally {
    socket.disconnect();
  }
  return messages;
}

export function openMessagesTab(page: Page): Promise<void> {
  return page.getByRole("tab", { name: /Messages/ }).click();
}

export function getThreadRow(page: Page, title: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${title}, `) });
}

export async function openThread(page: Page, title = "Juniper Café"): Promise<void> {
  await openMessagesTab(page);
  await getThreadRow(page, title).click();
}

/** The bubble whose text is `text`. Its name is "<sender>, <time>: <text>". */
export function getBubble(page: Page, text: string): Locator {
  return page.getByRole("button", { name: new RegExp(`M: ${text}$`) });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}
