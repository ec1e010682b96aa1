import type { ImageCache } from "../../src/device";

export class FakeImageCache implements ImageCache {
  readonly removedKeys: string[] = [];
  clearCount = 0;

  async remove(cacheKey: string): Promise<void> {
    this.removedKeys.push(cacheKey);
  }

  async clear(): Promise<void> {
    this.clearCount += 1;
  }
}
