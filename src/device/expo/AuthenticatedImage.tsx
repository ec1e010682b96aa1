import { Image } from "expo-image";
import type { ReactNode } from "react";

import type { AuthenticatedImageProps } from "../interfaces/images";

const FADE_DURATION_MS = 120;

export function AuthenticatedImage({
  url,
  headers,
  cacheKey,
  onLoad,
  onError,
  ...imageProps
}: AuthenticatedImageProps): ReactNode {
  return (
    <Image
      {...imageProps}
      accessible
      accessibilityRole="image"
      source={{ uri: url, headers, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      onLoad={({ source }) => onLoad?.({ width: source.width, height: source.height })}
      onError={() => onError?.()}
    />
  );
}
