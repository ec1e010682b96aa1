import path from "node:path";

import type { BrowserContext } from "@playwright/test";

import { DEV_ROOT } from "../../scripts/processes";

export const PREVIEW_DIRECTORY = path.join(DEV_ROOT, "dist");

/** Nothing listens here: `servePreview` answers every request. */
export const APP_URL = "http://daymark.localhost";

/** Serves the export from disk, so that the app also launches offline, as an installed one does. */
export async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(`${APP_URL}/**`, (route) => {
    const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
    const filePath = path.extname(pathname) ? pathname : "index.html";
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, filePath) });
  });
}
