import type { Locator, Page } from "@playwright/test";

import { expect, test as base } from "./support";
import { openThread } from "./support/chat";
import { getButton } from "./support/forms";
import { dragFingers } from "./support/gestures";

const PHOTO_LABEL = "Photo from Dana Ortiz";
const SCREEN_WIDTH = 390;
const CENTER = { x: 195, y: 420 };

const test = base.extend<{ viewerPage: Page }>({
  async viewerPage({ accounts, openApp }, use) {
    const page = await openApp(await accounts.signInDemoUser("mina"));
    await openThread(page);
    await getButton(page, PHOTO_LABEL).click();
    await expect.poll(() => getPhotoWidth(page)).toBe(SCREEN_WIDTH);
    await use(page);
  },
});

test.use({ hasDemoData: true });

function getViewer(page: Page): Locator {
  return page.getByRole("dialog", { name: "Photo viewer" });
}

async function getPhotoWidth(page: Page): Promise<number | undefined> {
  return (await getViewer(page).getByRole("img", { name: PHOTO_LABEL }).boundingBox())?.width;
}

test("a double tap zooms the photo", async ({ viewerPage }) => {
  await viewerPage.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => getPhotoWidth(viewerPage)).toBeGreaterThan(2 * SCREEN_WIDTH);
});

test("a pinch zooms the photo", async ({ viewerPage }) => {
  await dragFingers(viewerPage, [
    [
      { ...CENTER, x: 170 },
      { ...CENTER, x: 70 },
    ],
    [
      { ...CENTER, x: 220 },
      { ...CENTER, x: 320 },
    ],
  ]);

  await expect.poll(() => getPhotoWidth(viewerPage)).toBeGreaterThan(2 * SCREEN_WIDTH);
});

test("pulling the photo down closes the viewer", async ({ viewerPage }) => {
  await dragFingers(viewerPage, [[CENTER, { ...CENTER, y: 700 }]]);

  await expect(getViewer(viewerPage)).toBeHidden();
});
