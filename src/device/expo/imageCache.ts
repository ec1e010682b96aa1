import { File } from "expo-file-system";
import { Image } from "expo-image";

import type { ImageCache } from "../interfaces/images";

export const imageCache: ImageCache = {
  // expo-image cannot evict one key, but it names the key's file.
  async remove(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    if (path !== null) {
      new File(`file://${path}`).delete();
      await Image.clearMemoryCache();
    }
  },

  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
