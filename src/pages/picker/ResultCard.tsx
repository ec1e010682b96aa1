import { useNavigation } from "@react-navigation/native";
import { Reserve, Shuffle as ShuffleIcon } from "iconsax-react-nativejs";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated } from "react-native";

import { Button, ButtonRow, Card, Skeleton, SkeletonGroup, Stack, Text } from "../../components";
import { createStyles, radii, spacing, useTheme } from "../../theme";
import type { Shuffle } from "./useShuffle";

const SHUFFLING_SCALE = 0.86;
const DISH_SIZE = 96;
/** A longer result uses a smaller size, so that its words fit the card with large text. */
const MAX_DISPLAY_LENGTH = 12;

interface ResultCardProps {
  shuffle: Shuffle;
  hasOptions: boolean;
}

export function ResultCard({ shuffle, hasOptions }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { visibleOption, isShuffling, pick } = shuffle;
  const idleState = hasOptions ? "prompt" : "empty";
  const isLabelLong = !isShuffling && (visibleOption?.label.length ?? 0) > MAX_DISPLAY_LENGTH;

  return (
    <Card gap="lg" style={styles.card}>
      <DishIcon isShuffling={isShuffling} />
      <Stack gap="xs" align="center" style={styles.labels}>
        <Text variant="meta" align="center">
          {visibleOption
            ? t(isShuffling ? "picker.shuffling" : "picker.result")
            : t(`picker.${idleState}.caption`)}
        </Text>
        <Text
          role="heading"
          variant={isLabelLong ? "title" : "display"}
          style={styles.label}
          align="center"
          color={isShuffling ? "secondary" : "default"}
          numberOfLines={isShuffling ? 1 : undefined}
        >
          {visibleOption?.label ?? t(`picker.${idleState}.title`)}
        </Text>
      </Stack>
      {visibleOption ? (
        <ButtonRow>
          <Button variant="tinted" icon={ShuffleIcon} label={t("picker.again")} onPress={pick} />
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        </ButtonRow>
      ) : (
        <Button icon={ShuffleIcon} label={t("picker.pick")} disabled={!hasOptions} onPress={pick} />
      )}
    </Card>
  );
}

export function ResultCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Card gap="lg" style={styles.card}>
        <Stack gap="lg" align="center">
          <Skeleton width={DISH_SIZE} height={DISH_SIZE} radius={radii.full} />
          <Skeleton width="30%" />
          <Skeleton width="60%" height={34} />
        </Stack>
        <Skeleton height={52} radius={radii.control} />
      </Card>
    </SkeletonGroup>
  );
}

/** Shrinks during the shuffle and springs back with the result. */
function DishIcon({ isShuffling }: { isShuffling: boolean }): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const toValue = isShuffling ? SHUFFLING_SCALE : 1;
    const animation = Animated.spring(scale, { toValue, bounciness: 16, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [isShuffling, scale]);

  return (
    <Animated.View aria-hidden style={[styles.dish, { transform: [{ scale }] }]}>
      <Reserve size={52} variant="Bulk" color={tones.accent.text} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { paddingTop: spacing.xl + spacing.sm },
  label: { maxWidth: "100%" },
  labels: { marginBottom: spacing.sm },
  dish: {
    width: DISH_SIZE,
    height: DISH_SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: tones.accent.tint,
  },
}));
