import type { Variant } from "../../api/generated/types.gen";
import type { ImageCache } from "../../device";

const VARIANTS: Variant[] = ["original", "thumbnail"];

/** The URL needs the session's `authHeaders`. */
export function getMediaUrl(apiUrl: string, key: string, variant: Variant = "original"): string {
  return `${apiUrl}/media/${key}${variant === "original" ? "" : `?variant=${variant}`}`;
}

export function getImageCacheKey(key: string, variant: Variant): string {
  return `${key}:${variant}`;
}

/** Removes a deleted photo from the phone. */
export async function removeCachedImage(imageCache: ImageCache, key: string): Promise<void> {
  await Promise.all(VARIANTS.map((variant) => imageCache.remove(getImageCacheKey(key, variant))));
}
