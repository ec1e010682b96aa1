import type { ImageStyle, StyleProp } from "react-native";

export interface AuthenticatedImageProps {
  url: string;
  headers: Record<string, string>;
  /** Identifies the bytes in the image cache, so that a cached image also shows offline. */
  cacheKey: string;
  accessibilityLabel: string;
  /** Defaults to `cover`. */
  contentFit?: "cover" | "contain";
  /** Defaults to true: the image is decoded at the view's size, and blurs when zoomed. */
  allowDownscaling?: boolean;
  style?: StyleProp<ImageStyle>;
  onLoad?: (size: { width: number; height: number }) => void;
  /** To retry, remount the image with a new React `key`. */
  onError?: () => void;
}

/** The cache behind `AuthenticatedImage`. */
export interface ImageCache {
  remove(cacheKey: string): Promise<void>;
  clear(): Promise<void>;
}
