import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";

import type { AuthenticatedImageProps, ImageCache } from "../../src/device";
import { fetchBlob } from "./fetchBlob";

const CACHE_NAME = "images";

function getCachePath(cacheKey: string): string {
  return `/${encodeURIComponent(cacheKey)}`;
}

export const fakeImageCache: ImageCache = {
  async remove(cacheKey) {
    await (await caches.open(CACHE_NAME)).delete(getCachePath(cacheKey));
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};

async function loadImage({ url, headers, cacheKey }: AuthenticatedImageProps): Promise<Blob> {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(getCachePath(cacheKey));
  if (cachedResponse) {
    return cachedResponse.blob();
  }
  const blob = await fetchBlob(url, headers);
  await cache.put(getCachePath(cacheKey), new Response(blob));
  return blob;
}

/** An `<img>` cannot send headers, so the bytes are fetched first. */
export function FakeAuthenticatedImage(props: AuthenticatedImageProps): ReactNode {
  const { cacheKey, accessibilityLabel, contentFit = "cover", style, onLoad, onError } = props;
  const [image, setImage] = useState<{ cacheKey: string; objectUrl: string }>();
  const loadCurrentImage = useEffectEvent(() => loadImage(props));
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    loadCurrentImage().then(
      (blob) => isCurrent && setImage({ cacheKey, objectUrl: URL.createObjectURL(blob) }),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [cacheKey]);

  return (
    <View style={[{ overflow: "hidden" }, style]}>
      {image?.cacheKey === cacheKey && (
        <img
          src={image.objectUrl}
          alt={accessibilityLabel}
          draggable={false}
          style={{ position: "absolute", width: "100%", height: "100%", objectFit: contentFit }}
          onLoad={({ currentTarget }) =>
            onLoad?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
          }
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}
