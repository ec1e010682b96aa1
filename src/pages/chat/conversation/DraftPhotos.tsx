import { CloseCircle } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Pressable } from "../../../components";
import { PhotoThumbnail } from "../../../components/photos";
import type { Photo } from "../../../device";
import { createStyles, radii, sizes, spacing, useTheme } from "../../../theme";

const THUMBNAIL_SIZE = 76;

interface DraftPhotosProps {
  photos: Photo[];
  onRemove: (photo: Photo) => void;
}

export function DraftPhotos({ photos, onRemove }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (photos.length === 0) return null;

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {photos.map((photo, index) => {
        const label = t("chat.composer.photo", { number: index + 1 });
        return (
          <View key={photo.fileName}>
            <PhotoThumbnail photo={photo} label={label} style={styles.thumbnail} />
            <Pressable
              aria-label={t("common.removeItem", { label })}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <CloseCircle size={22} variant="Bold" color={colors.text} />
              </View>
            </Pressable>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeIcon: { borderRadius: radii.full, backgroundColor: colors.surface },
}));
