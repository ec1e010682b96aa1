import { StatusBar } from "expo-status-bar";
import { ArrowLeft2, ArrowRight2, GallerySlash } from "iconsax-react-nativejs";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { Gallery, type GalleryRefType, type VerticalPullOptions } from "react-native-zoom-toolkit";

import { radii, spacing, themes, useReduceMotion } from "../../theme";
import { ThemeContext } from "../../theme/useTheme";
import { AlertText } from "../AlertText";
import { Banner } from "../Banner";
import { CloseButton } from "../CloseButton";
import { IconButton } from "../IconButton";
import { useBottomInset } from "../screenMetrics";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";
import { useModalLifecycle } from "../useModalLifecycle";
import { getPhotoId } from "./PhotoImage";
import { PhotoViewerPage, type ViewerPhoto } from "./PhotoViewerPage";

const MAX_ZOOM_SCALE = 4;
/** The current photo and its two neighbours are mounted. */
const MOUNTED_PAGE_COUNT = 3;
const CLOSE_DISTANCE = 140;

export interface PhotoViewerProps {
  photos: ViewerPhoto[];
  /** The index of the photo to open, or null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
}

/** Shows photos full screen: pinch or double-tap to zoom, swipe to page, pull down to close. */
export function PhotoViewer({ initialIndex, ...props }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReduceMotion();
  useModalLifecycle(initialIndex !== null, props.onClose);
  if (initialIndex === null) return null;

  return (
    <Modal
      aria-label={t("photos.viewer.title")}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={props.onClose}
    >
      <ThemeContext value={themes.dark}>
        <StatusBar style="light" />
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.root} onAccessibilityEscape={props.onClose}>
          <ViewerContent {...props} initialIndex={initialIndex} />
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

function ViewerContent({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps & { initialIndex: number }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [failedIndexes, setFailedIndexes] = useState<number[]>([]);
  const currentPhoto = photos[index];

  function closeAfterPull({ translateY }: VerticalPullOptions): void {
    "worklet";
    // With reduced motion the gallery never reports the release, so the distance alone decides.
    if (translateY > CLOSE_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <>
      <View style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={({ photo }) => getPhotoId(photo)}
          windowSize={MOUNTED_PAGE_COUNT}
          maxScale={MAX_ZOOM_SCALE}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          onVerticalPull={closeAfterPull}
          renderItem={(item, itemIndex) => (
            <PhotoViewerPage
              {...item}
              hasFailed={failedIndexes.includes(itemIndex)}
              onError={() => setFailedIndexes((indexes) => [...indexes, itemIndex])}
            />
          )}
        />
      </View>
      <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <Stack fill gap="none">
          <Text role="heading" variant="rowTitle" numberOfLines={1}>
            {currentPhoto?.label}
          </Text>
          {currentPhoto?.description ? (
            <Text variant="meta" color="default" numberOfLines={1}>
              {currentPhoto.description}
            </Text>
          ) : null}
        </Stack>
        <CloseButton onPress={onClose} />
      </Row>
      <Stack style={[styles.footer, { bottom: bottomInset }]}>
        {failedIndexes.includes(index) && (
          <Banner
            tone="danger"
            icon={GallerySlash}
            message={t("photos.loadFailed")}
            action={{ label: t("common.retry"), onPress: () => setFailedIndexes([]) }}
          />
        )}
        {photos.length > 1 && (
          <Row style={styles.pager}>
            <IconButton
              icon={ArrowLeft2}
              label={t("photos.viewer.previous")}
              disabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <AlertText role="none" variant="label" tabular>
              {t("photos.viewer.position", { number: index + 1, total: photos.length })}
            </AlertText>
            <IconButton
              icon={ArrowRight2}
              label={t("photos.viewer.next")}
              disabled={index === photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </Row>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: "black" },
  gallery: { flex: 1, zIndex: 0 },
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: themes.dark.colors.scrim,
  },
  footer: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: "box-none",
  },
  pager: {
    alignSelf: "center",
    borderRadius: radii.full,
    backgroundColor: themes.dark.colors.surface,
  },
});
