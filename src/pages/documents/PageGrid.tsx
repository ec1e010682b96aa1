import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components";
import { PhotoThumbnail, PhotoViewer, type PhotoReference } from "../../components/photos";
import { COMPACT_MAX_FONT_SCALE, createStyles, radii, spacing } from "../../theme";

export const PAGE_CELL_WIDTH = "48.3%";

/** Lays `PageCard`s out in two columns. */
export function PageGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

interface PageCardProps extends PropsWithChildren {
  photo: PhotoReference;
  index: number;
  /** Spans both columns and hides the number: for the only page of a document. */
  isFullWidth?: boolean;
  onPress: () => void;
}

/** A numbered thumbnail. `children` go under it. */
export function PageCard({
  photo,
  index,
  isFullWidth,
  onPress,
  children,
}: PageCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <PhotoThumbnail
        photo={photo}
        label={t("documents.page", { number: index + 1 })}
        style={[styles.thumbnail, isFullWidth && styles.fullWidthThumbnail]}
        onPress={onPress}
      />
      {!isFullWidth && (
        <View aria-hidden style={styles.number}>
          <Text
            variant="caption"
            weight="bold"
            color="default"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {index + 1}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

interface PageViewerProps {
  photos: PhotoReference[];
  /** The index of the page to open, or null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
}

export function PageViewer({ photos, ...props }: PageViewerProps): ReactNode {
  const { t } = useTranslation();
  const pages = photos.map((photo, index) => ({
    photo,
    label: t("documents.page", { number: index + 1 }),
  }));
  return <PhotoViewer photos={pages} {...props} />;
}

const NUMBER_SIZE = 24;

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacing.md,
  },
  card: { width: PAGE_CELL_WIDTH, borderRadius: radii.control, backgroundColor: colors.surface },
  thumbnail: { aspectRatio: 1.25, margin: spacing.xs },
  fullWidthCard: { width: "100%" },
  fullWidthThumbnail: { aspectRatio: 1.5 },
  number: {
    position: "absolute",
    top: spacing.md,
    left: spacing.md,
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
}));
