import type { Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 20;
/** Events carry their own timestamps, so that a busy machine does not change their velocity. */
const STEP_SECONDS = 0.016;

/** Moves one finger along each of `paths` at the same time, then lifts them. */
export async function dragFingers(page: Page, paths: [from: Point, to: Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const progress = step / STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      timestamp: startSeconds + step * STEP_SECONDS,
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
