import type { Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

/** A pan needs several moves within its first 15 points to start with a velocity. */
const STEP_COUNT = 60;
const STEP_MS = 16;
/** `pauseAt` rejects a time that has passed by the time it runs. */
const PAUSE_DELAY_MS = 5000;

/** Moves one finger along each of `paths` at the same time, then lifts them. */
export async function dragFingers(page: Page, paths: [from: Point, to: Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  // The page's clock stamps the events. Stepping it keeps their velocity on a busy machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const progress = step / STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });
    await page.clock.runFor(STEP_MS);
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
  await page.clock.resume();
}
