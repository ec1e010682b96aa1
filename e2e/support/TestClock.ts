import type { BrowserContext } from "@playwright/test";

import type { DevServer } from "./DevServer";

/** The zone of the browser, of the demo workplace and, by default, of created workplaces. */
export const TIME_ZONE = "America/New_York";

/** Every test starts at this Wednesday midday, so that none depends on when it runs. */
export const START_TIME = "2027-03-24T12:30:00-04:00";

/** After a fast-forward of 40 days, Playwright's timers stall at the next reload. */
const MAX_FAST_FORWARD_MS = 24 * 60 * 60 * 1000;

interface Duration {
  hours?: number;
  minutes?: number;
  seconds?: number;
}

/** One running clock for the server and every open app. */
export class TestClock {
  private offsetMs = 0;
  private readonly contexts = new Set<BrowserContext>();

  constructor(private readonly server: DevServer) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Jumps to an ISO 8601 time, earlier or later. No timer fires; prefer `advance` in an open app. */
  async set(time: string | Date): Promise<void> {
    await this.shift(new Date(time).getTime() - this.now().getTime());
    for (const context of this.contexts) {
      await context.clock.setSystemTime(this.now());
    }
  }

  /** Jumps forward, as a phone that wakes from sleep: each overdue timer fires once. */
  async advance({ hours = 0, minutes = 0, seconds = 0 }: Duration): Promise<void> {
    const durationMs = ((hours * 60 + minutes) * 60 + seconds) * 1000;
    await this.shift(durationMs);
    const fastForwardMs = Math.min(durationMs, MAX_FAST_FORWARD_MS);
    for (const context of this.contexts) {
      await context.clock.setSystemTime(this.now().getTime() - fastForwardMs);
      await context.clock.fastForward(fastForwardMs);
    }
  }

  async attach(context: BrowserContext): Promise<void> {
    await context.clock.install({ time: this.now() });
    this.contexts.add(context);
    context.on("close", () => this.contexts.delete(context));
  }

  private async shift(durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    await this.server.setTime(this.now());
  }
}
