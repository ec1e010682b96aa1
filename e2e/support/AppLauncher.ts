import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";

import type { PreviewOptions } from "../../dev/browser/previewOptions";
import { SESSION_KEY, type StoredSession } from "../../src/services/session/sessionStorage";
import type { TestUser } from "./Accounts";
import { APP_URL, servePreview } from "./preview";
import type { TestClock } from "./TestClock";

/** Chromium logs a refused or failed request itself, and tests cause those on purpose. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface OpenAppOptions extends Omit<PreviewOptions, "apiUrl"> {
  /** For example `{ locale: "ko-KR" }` or `{ timezoneId: "Asia/Seoul" }`. */
  contextOptions?: BrowserContextOptions;
  /** Runs before the app loads, for example to delay or fail a request with `page.route`. */
  beforeLaunch?: (page: Page) => Promise<unknown>;
}

function createStorageState(user?: TestUser): BrowserContextOptions["storageState"] {
  if (!user) {
    return undefined;
  }
  const session: StoredSession = {
    token: user.token,
    userId: user.id,
    workplaceId: user.workplaceId ?? null,
  };
  const localStorage = [{ name: SESSION_KEY, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

/** Opens each app in its own browser context, as on a separate phone. */
export class AppLauncher {
  /** Uncaught exceptions, and logged errors such as those that an error boundary caught. */
  readonly pageErrors: string[] = [];
  private readonly contexts: BrowserContext[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly apiUrl: string,
    private readonly clock: TestClock,
  ) {}

  async openApp(user?: TestUser, options: OpenAppOptions = {}): Promise<Page> {
    const { contextOptions, beforeLaunch, ...previewOptions } = options;
    const context = await this.browser.newContext({
      storageState: createStorageState(user),
      ...contextOptions,
    });
    this.contexts.push(context);
    this.collectErrors(context);
    await servePreview(context);
    await this.clock.attach(context);
    await context.addInitScript((value) => void (window.previewOptions = value), {
      apiUrl: this.apiUrl,
      hasTestLogins: false,
      ...previewOptions,
    });

    const page = await context.newPage();
    await beforeLaunch?.(page);
    await page.goto("/");
    return page;
  }

  async closeAll(): Promise<void> {
    await Promise.all(this.contexts.map((context) => context.close()));
  }

  private collectErrors(context: BrowserContext): void {
    context.on("weberror", (webError) => {
      const error = webError.error();
      this.pageErrors.push(error.stack ?? error.message);
    });
    context.on("console", (message) => {
      if (message.type() === "error" && !NETWORK_ERROR_PATTERN.test(message.text())) {
        this.pageErrors.push(message.text());
      }
    });
  }
}
