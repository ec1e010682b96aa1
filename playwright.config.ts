import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { APP_URL } from "./e2e/support/preview";
import type { TestOptions } from "./e2e/support/fixtures";
import { TIME_ZONE } from "./e2e/support/TestClock";

function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter);
  const executablePath = ["chromium", "chromium-browser", "google-chrome"]
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath === undefined) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

export default defineConfig<TestOptions>({
  globalSetup: "./e2e/support/exportPreview.ts",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: TIME_ZONE,
    reducedMotion: "reduce",
    // Chromium asks before a page reaches a loopback address, where the dev server listens.
    permissions: ["local-network-access", "clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/e2e/screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      timeout: 180_000,
      use: { hasDemoData: true, deviceScaleFactor: 2 },
    },
  ],
});
