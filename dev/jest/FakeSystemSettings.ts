import type { SystemSettings } from "../../src/device";

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async open(): Promise<void> {
    this.openCount += 1;
  }
}
