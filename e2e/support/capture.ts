import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { REPOSITORY_ROOT } from "../../scripts/processes";
import { scaleText } from "./scaleText";

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots");
const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAX_SETTLE_ATTEMPTS = 8;

export interface CaptureOptions {
  /** Also saves `-narrow` (320 wide) and `-large-text` (200%). Defaults to true. */
  hasVariants?: boolean;
}

/** Saves once two screenshots in a row are equal, or an endless animation has used the attempts. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  const options = { path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) };
  let previous = await page.screenshot(options);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot(options);
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}

async function expectAccessible(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
}

async function saveVariants(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${name}-narrow`);
  await page.setViewportSize(viewport);

  await scaleText(page, 2);
  await saveScreenshot(page, `${name}-large-text`);
  await scaleText(page, 1);
}

/**
 * Saves the page as screenshots/<name>-light.png and <name>-dark.png, and fails the test on a
 * serious axe violation in either theme. `name` may have a "/".
 */
export async function capture(
  page: Page,
  name: string,
  { hasVariants = true }: CaptureOptions = {},
): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await expectAccessible(page, `${name}-${colorScheme}`);
  }
  if (hasVariants) {
    await saveVariants(page, name);
  }
}
