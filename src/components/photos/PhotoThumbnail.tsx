import { GallerySlash } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from "react-native";

import { COMPACT_MAX_FONT_SCALE, createStyles, radii, spacing, useTheme } from "../../theme";
import { Pressable } from "../Pressable";
import { Text } from "../Text";
import { getPhotoId, PhotoImage, type PhotoReference } from "./PhotoImage";
import { useLoadStatus } from "./useLoadStatus";

export interface PhotoThumbnailProps {
  photo: PhotoReference;
  /** The accessible name. */
  label: string;
  /** Must give the frame its size. */
  style: StyleProp<ViewStyle>;
  contentFit?: "cover" | "contain";
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A photo in a rounded frame, with a spinner while it loads and Retry if it fails. */
export function PhotoThumbnail(props: PhotoThumbnailProps): ReactNode {
  return <ThumbnailFrame key={getPhotoId(props.photo)} {...props} />;
}

function ThumbnailFrame({
  photo,
  label,
  style,
  contentFit,
  ...pressHandlers
}: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [status, setStatus] = useLoadStatus();
  const frameStyle = [styles.frame, style];

  if (status === "failed") {
    return (
      <Pressable
        {...pressHandlers}
        aria-label={t("photos.retryLoading", { label })}
        onPress={() => setStatus("loading")}
        style={frameStyle}
      >
        <GallerySlash size={24} color={colors.textSecondary} />
        <Text variant="label" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t("common.retry")}
        </Text>
      </Pressable>
    );
  }

  const content = (
    <>
      {status === "loading" && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.textSecondary} />
      )}
      <PhotoImage
        photo={photo}
        variant="thumbnail"
        label={label}
        contentFit={contentFit}
        onLoad={() => setStatus("loaded")}
        onError={() => setStatus("failed")}
      />
    </>
  );

  if (!pressHandlers.onPress) return <View style={frameStyle}>{content}</View>;
  return (
    <Pressable {...pressHandlers} aria-label={label} style={frameStyle}>
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.input,
  },
}));
