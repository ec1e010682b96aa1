import { useNavigation } from "@react-navigation/native";
import { Reserve, Shuffle as ShuffleIcon } from "iconsax-react-nativejs";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated } from "react-native";

import { Button, ButtonRow, Card, Stack, Text } from "../../components";
import { createStyles, radii, spacing, useTheme } from "../../theme";
import type { Shuffle } from "./useShuffle";

const SHUFFLING_SCALE = 0.86;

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
          variant="display"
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
  labels: { marginBottom: spacing.sm },
  dish: {
    width: 96,
    height: 96,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: tones.accent.tint,
  },
}));
