import { GallerySlash } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { useTheme } from "../../theme";
import { PhotoImage, type PhotoReference } from "./PhotoImage";

export interface ViewerPhoto {
  photo: PhotoReference;
  /** The accessible name, and the title above the photo. */
  label: string;
  /** Shown under the title, such as when the photo was sent. */
  description?: string;
}

interface PhotoViewerPageProps extends ViewerPhoto {
  hasFailed: boolean;
  onError: () => void;
}

/** Takes the photo's own shape, so that panning a zoomed photo stops at its edges. */
export function PhotoViewerPage({
  photo,
  label,
  hasFailed,
  onError,
}: PhotoViewerPageProps): ReactNode {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const imageProps = {
    photo,
    label,
    contentFit: "contain",
    onLoad: ({ width, height }: { width: number; height: number }) =>
      setAspectRatio(width / height),
  } as const;

  return (
    <View style={[styles.page, fitContainer(aspectRatio ?? 1, windowSize)]}>
      {aspectRatio === null &&
        (hasFailed ? (
          <GallerySlash size={48} color={colors.textSecondary} />
        ) : (
          <ActivityIndicator color={colors.text} />
        ))}
      {/* The thumbnail is usually cached, so it shows at once and also offline. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <PhotoImage {...imageProps} variant="thumbnail" />
      </View>
      {!hasFailed && <PhotoImage {...imageProps} variant="original" onError={onError} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { alignItems: "center", justifyContent: "center" } });
