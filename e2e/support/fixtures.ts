import { test as base, expect, type Page } from "@playwright/test";

import { Accounts, type TestUser } from "./Accounts";
import { AppLauncher, type OpenAppOptions } from "./AppLauncher";
import { DevServer } from "./DevServer";
import { START_TIME, TestClock } from "./TestClock";

export interface TestOptions {
  hasDemoData: boolean;
}

interface TestFixtures {
  server: DevServer;
  clock: TestClock;
  accounts: Accounts;
  /** Launches the app, signed in as `user` or else on Sign-in. */
  openApp: (user?: TestUser, options?: OpenAppOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** The tests of one spec file share a server. `key` says which tests it was started for. */
  sharedServer: { key?: string; server?: DevServer };
}

export const test = base.extend<TestOptions & TestFixtures, WorkerFixtures>({
  hasDemoData: [false, { option: true }],

  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const sharedServer: WorkerFixtures["sharedServer"] = {};
      await use(sharedServer);
      await sharedServer.server?.stop();
    },
    { scope: "worker" },
  ],

  server: async ({ sharedServer, hasDemoData }, use, testInfo) => {
    const key = `${testInfo.file} ${hasDemoData}`;
    if (!sharedServer.server || sharedServer.key !== key) {
      await sharedServer.server?.stop();
      sharedServer.server = await DevServer.start({ hasDemoData, startTime: START_TIME });
      sharedServer.key = key;
    }
    const { server } = sharedServer;
    const logOffset = server.readLog().length;
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server log", { body: server.readLog().slice(logOffset) });
    }
  },

  clock: [
    async ({ server }, use) => {
      const clock = new TestClock(server);
      await clock.set(START_TIME);
      await use(clock);
    },
    { auto: true },
  ],

  accounts: async ({ server }, use) => {
    await use(new Accounts(server));
  },

  openApp: async ({ browser, server, clock }, use) => {
    const launcher = new AppLauncher(browser, server.url, clock);
    await use((user, options) => launcher.openApp(user, options));
    await launcher.closeAll();
    expect(launcher.pageErrors, "errors in the page").toEqual([]);
  },
});
