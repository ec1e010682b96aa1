import { expect, type Locator, type Page } from "@playwright/test";

import type { TestMember } from "./Accounts";
import { setOffline } from "./actions";
import { capture } from "./capture";
import { test } from "./fixtures";
import { getButton } from "./forms";

/** These states reuse the kit's layouts, so the narrow and large-text variants add nothing. */
const WITHOUT_VARIANTS = { hasVariants: false };

export const LONG_NAME = "Maria Fernanda de los Ángeles Rodríguez-Villanueva";

export interface ScreenCase {
  /** The prefix of the screenshots, such as "team/workers". */
  name: string;
  /** The demo user, such as "dana". */
  userName: string;
  /** Matches the URLs of the requests that load the screen, and none that `open` depends on. */
  urlPattern: RegExp;
  /** Navigates from Home to the screen. */
  open?: (page: Page, user: TestMember) => Promise<unknown>;
}

/** Leaves the matching requests pending. Returns the function that lets `outcome` happen. */
async function holdRequests(
  page: Page,
  urlPattern: RegExp,
  outcome: "abort" | "fallback",
): Promise<() => void> {
  let releaseRequests = (): void => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route[outcome]()));
  return releaseRequests;
}

/** A capture can take longer than the app's request timeout, which would end the pending state. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {}, configurable: true });
}

/** Declares one test per screen, which captures `<name>-loading`, `-error` and `-offline`. */
export function defineLoadStateTests(screens: ScreenCase[]): void {
  for (const { name, userName, urlPattern, open } of screens) {
    test(`${name}: loading, error, offline`, async ({ accounts, openApp }) => {
      let failRequests = (): void => {};
      const user = await accounts.signInDemoUser(userName);
      const page = await openApp(user, {
        async beforeLaunch(newPage) {
          await newPage.addInitScript(disableRequestTimeout);
          failRequests = await holdRequests(newPage, urlPattern, "abort");
        },
      });
      const skeletons = page.getByRole("progressbar", { name: "Loading" });
      const retryButtons = getButton(page, "Retry");
      await page.getByRole("tab", { name: /^Home/ }).waitFor();
      await open?.(page, user);
      await expect(skeletons.first()).toBeVisible();
      await capture(page, `${name}-loading`, WITHOUT_VARIANTS);

      failRequests();
      await expect(retryButtons.first()).toBeVisible();
      await capture(page, `${name}-error`, WITHOUT_VARIANTS);

      await page.unroute(urlPattern);
      await retryButtons.first().click();
      await expect(retryButtons.or(skeletons)).toHaveCount(0);
      await captureOfflineState(page, `${name}-offline`);
    });
  }
}

/** Captures `name` without a connection, then reconnects. */
export async function captureOfflineState(page: Page, name: string): Promise<void> {
  await setOffline(page, true);
  await capture(page, name, WITHOUT_VARIANTS);
  await setOffline(page, false);
}

/** Presses `button`, captures `name` while its request is pending, then lets the request through. */
export async function captureBusyState(
  button: Locator,
  name: string,
  urlPattern: RegExp,
): Promise<void> {
  const page = button.page();
  await page.evaluate(disableRequestTimeout);
  const releaseRequests = await holdRequests(page, urlPattern, "fallback");
  await Promise.all([page.waitForRequest(urlPattern), button.click()]);
  await capture(page, name, WITHOUT_VARIANTS);
  releaseRequests();
}
