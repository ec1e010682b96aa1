import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Divider, Pill, Row, Skeleton, SkeletonGroup, Stack } from "../../../components";
import type { Clock } from "../../../services/taps/useClock";
import { radii, spacing } from "../../../theme";
import { BUTTON_SIZE, ClockButton } from "./ClockButton";
import { ClockFigures } from "./ClockFigures";
import { ClockPills } from "./ClockPills";
import { ClockRing, RING_SIZE } from "./ClockRing";

export function ClockCard({ clock }: { clock: Clock }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        {clock.state.startedAt ? (
          <Pill dot tone="success" label={t("home.working")} />
        ) : (
          <Pill label={t("home.off")} />
        )}
        <ClockPills clock={clock} />
      </Row>
      <View style={styles.dial}>
        <ClockRing clock={clock} />
        <ClockButton clock={clock} />
      </View>
      <Divider />
      <ClockFigures clock={clock} />
    </Card>
  );
}

export function ClockCardSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width={56} height={24} radius={radii.full} />
        <View style={styles.dial}>
          <Skeleton width={BUTTON_SIZE} height={BUTTON_SIZE} radius={radii.full} />
        </View>
        <Divider />
        <Row justify="space-around">
          {[0, 1, 2].map((index) => (
            <Stack key={index} gap="sm" align="center" style={styles.figureSkeleton}>
              <Skeleton width={64} height={18} />
              <Skeleton width={48} height={12} />
            </Stack>
          ))}
        </Row>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: RING_SIZE,
    height: RING_SIZE,
    // The pills sit in the corners, so the ring can rise between them.
    marginTop: -spacing.sm,
    marginBottom: -2,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  figureSkeleton: { paddingTop: spacing.xs },
});
