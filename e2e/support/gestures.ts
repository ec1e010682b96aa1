import type { Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

/** Each step moves far enough for a gesture to start, and soon enough to have a velocity. */
const STEP_COUNT = 20;

/** Moves one finger along each of `paths` at the same time, then lifts them. */
export async function dragFingers(page: Page, paths: [from: Point, to: Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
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
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
