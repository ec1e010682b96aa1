import type { Locator, Page } from "@playwright/test";

import type { NotificationData } from "../../src/device";

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Cuts or restores the network, as airplane mode does. `page.reload()` works meanwhile. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Draws a JPEG that shows `label`. */
export async function createPhotoFile(
  page: Page,
  { label = "Photo", width = 900, height = 1200 } = {},
): Promise<PhotoFile> {
  const base64 = await page.evaluate(
    ({ label, width, height }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const context = canvas.getContext("2d") as CanvasRenderingContext2D;
      const gradient = context.createLinearGradient(0, 0, width, height);
      gradient.addColorStop(0, "#E9DFD0");
      gradient.addColorStop(1, "#B79B7D");
      context.fillStyle = gradient;
      context.fillRect(0, 0, width, height);
      context.fillStyle = "#453B39";
      context.font = `bold ${width / 10}px sans-serif`;
      context.textAlign = "center";
      context.fillText(label, width / 2, height / 2, width);
      return canvas.toDataURL("image/jpeg").replace(/^.*,/, "");
    },
    { label, width, height },
  );
  return { name: `${label}.jpg`, mimeType: "image/jpeg", buffer: Buffer.from(base64, "base64") };
}

/** Presses `button`, which opens the camera or the gallery, and picks `files` (or one photo). */
export async function choosePhotos(button: Locator, files?: PhotoFile[]): Promise<void> {
  const page = button.page();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(files ?? (await createPhotoFile(page)));
}

/** Draws one looping stroke across the signature pad. */
export async function drawSignature(pad: Locator): Promise<void> {
  await pad.hover();
  const box = await pad.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
  const { mouse } = pad.page();
  const pointCount = 60;
  for (let index = 0; index <= pointCount; index += 1) {
    const progress = index / pointCount;
    const angle = progress * 8 * Math.PI;
    await mouse.move(
      box.x + box.width * (0.15 + 0.7 * progress + 0.06 * Math.sin(angle)),
      box.y + box.height * (0.5 + 0.25 * (1 - 0.6 * progress) * Math.cos(angle)),
    );
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}

/** Presses `field`, which opens the date-time picker, and confirms `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(field: Locator, value: string): Promise<void> {
  await field.click();
  const input = field.page().locator("input[type=date], input[type=time]");
  await input.fill(value);
  await input.press("Enter");
  await input.waitFor({ state: "detached" });
}

/** Taps a system notification that carries `data`, such as the `data` of a recorded push. */
export function tapNotification(page: Page, data: NotificationData): Promise<void> {
  return page.evaluate((value) => window.fakeNotifications.emitResponse(value), data);
}
