import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View, type DimensionValue } from "react-native";

import { radii, useReduceMotion, useTheme } from "../theme";
import { Card } from "./Card";
import { RowContainer } from "./RowContainer";
import { RowGroup } from "./RowGroup";
import { Stack } from "./Stack";

const PULSE_DURATION_MS = 700;
const TITLE_WIDTHS: DimensionValue[] = ["55%", "42%", "64%"];

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing block in the position of content that is loading. */
export function Skeleton({ width = "100%", height = 12, radius = 6 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.divider }}
    />
  );
}

/** Presents the skeletons inside it to screen readers as one "Loading" element. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t("common.loading")}>
      {children}
    </Stack>
  );
}

interface SkeletonRowsProps {
  count?: number;
  /** Matches rows in a `RowGroup`. */
  grouped?: boolean;
}

export function SkeletonRows({ count = 4, grouped = false }: SkeletonRowsProps): ReactNode {
  const rows = Array.from({ length: count }, (_, index) => (
    <RowContainer key={index}>
      <Skeleton width={40} height={40} radius={grouped ? radii.full : radii.tile} />
      <Stack fill gap="sm">
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
        <Skeleton width="34%" height={11} />
      </Stack>
    </RowContainer>
  ));
  return <SkeletonGroup>{grouped ? <RowGroup>{rows}</RowGroup> : rows}</SkeletonGroup>;
}

/** One card for each of `heights`, top to bottom. */
export function SkeletonCards({ heights }: { heights: number[] }): ReactNode {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <Skeleton width="38%" height={14} />
          <View style={{ flex: 1, overflow: "hidden", borderRadius: radii.tile }}>
            <Skeleton height={height} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
