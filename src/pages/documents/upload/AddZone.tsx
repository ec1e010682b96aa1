import { Camera } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Pressable, Text } from "../../../components";
import { createStyles, radii, spacing, useTheme } from "../../../theme";
import { PAGE_CELL_WIDTH } from "../PageGrid";

interface AddZoneProps {
  /** The first page's zone is large and has a tip; later ones fill a cell of the grid. */
  isFirstPage: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function AddZone({ isFirstPage, isBusy, onPress }: AddZoneProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const iconSize = isFirstPage ? 40 : 28;
  const label = t(isFirstPage ? "documents.upload.addFirst" : "documents.upload.addNext");
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.zone, isFirstPage ? styles.firstPage : styles.nextPage]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tones.accent.text} style={{ height: iconSize }} />
      ) : (
        <Camera size={iconSize} color={tones.accent.text} />
      )}
      <Text variant={isFirstPage ? "heading" : "label"} color="accent" align="center">
        {label}
      </Text>
      {isFirstPage && (
        <Text variant="meta" align="center" style={styles.tip}>
          {t("documents.upload.tip")}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  zone: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: tones.accent.tint,
  },
  firstPage: { width: "100%", minHeight: 240, borderRadius: radii.card },
  nextPage: { width: PAGE_CELL_WIDTH, minHeight: 120, borderRadius: radii.control },
  tip: { maxWidth: 240 },
}));
