import { expect, type Page } from "@playwright/test";

import type { TestMember } from "./Accounts";
import type { AppLauncher } from "./AppLauncher";

/** The Socket.IO packet that accepts a connection. */
const CONNECT_PACKET_PREFIX = "40";

export async function expectContractOpen(page: Page): Promise<void> {
  await expect(page.getByRole("heading", { name: "Contract v1" })).toBeVisible();
}

/** Opens the app and waits for its socket, so that it receives the next event. */
export async function openAppConnected(
  openApp: AppLauncher["openApp"],
  member: TestMember,
): Promise<Page> {
  let connection: Promise<unknown> | undefined;
  const page = await openApp(member, {
    async beforeLaunch(newPage) {
      connection = newPage
        .waitForEvent("websocket")
        .then((socket) =>
          socket.waitForEvent("framereceived", ({ payload }) =>
            String(payload).startsWith(CONNECT_PACKET_PREFIX),
          ),
        );
    },
  });
  await connection;
  return page;
}
