import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useState, type ReactNode } from "react";
import { Animated, View } from "react-native";

import { playHaptic, useBottomInset } from "../../components";
import {
  createStyles,
  radii,
  sizes,
  spacing,
  useAnimatedTransition,
  useCompactLayout,
} from "../../theme";
import { TabBarFade } from "./TabBarFade";
import { TabButton } from "./TabButton";

const ROUND_BUTTON_ROUTE_NAME = "Settings";
const CAPSULE_PADDING = 6;
const SLIDE_DURATION_MS = 180;

type TabRoute = BottomTabBarProps["state"]["routes"][number];

/** The floating tab bar: a capsule of tabs, and a round button for the `Settings` route. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset();
  const isCompact = useCompactLayout();
  const [capsuleWidth, setCapsuleWidth] = useState(0);
  const selectedKey = state.routes[state.index]?.key;
  const capsuleRoutes = state.routes.filter((route) => route.name !== ROUND_BUTTON_ROUTE_NAME);
  const roundRoute = state.routes.find((route) => route.name === ROUND_BUTTON_ROUTE_NAME);
  const selectedIndex = capsuleRoutes.findIndex((route) => route.key === selectedKey);

  function selectRoute(route: TabRoute): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route.key === selectedKey || event.defaultPrevented) return;
    playHaptic("selection");
    navigation.navigate(route.name, route.params);
  }

  function renderTab(route: TabRoute): ReactNode {
    return (
      <TabButton
        key={route.key}
        options={descriptors[route.key]?.options ?? {}}
        selected={route.key === selectedKey}
        iconOnly={route === roundRoute}
        onPress={() => selectRoute(route)}
      />
    );
  }

  return (
    <>
      <TabBarFade height={bottom + sizes.tabBar} />
      <View role="tablist" style={[styles.bar, isCompact && styles.compactBar, { bottom }]}>
        <View
          style={[styles.surface, styles.capsule]}
          onLayout={(event) => setCapsuleWidth(event.nativeEvent.layout.width)}
        >
          {capsuleWidth > 0 && selectedIndex >= 0 && (
            <SelectionIndicator
              index={selectedIndex}
              width={(capsuleWidth - 2 * CAPSULE_PADDING) / capsuleRoutes.length}
            />
          )}
          {capsuleRoutes.map(renderTab)}
        </View>
        {roundRoute && <View style={[styles.surface, styles.round]}>{renderTab(roundRoute)}</View>}
      </View>
    </>
  );
}

function SelectionIndicator({ index, width }: { index: number; width: number }): ReactNode {
  const styles = useStyles();
  const translateX = useAnimatedTransition(index * width, SLIDE_DURATION_MS);
  return <Animated.View style={[styles.indicator, { width, transform: [{ translateX }] }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  compactBar: { gap: 6, paddingHorizontal: spacing.sm },
  surface: {
    height: sizes.tabBar,
    flexDirection: "row",
    borderRadius: radii.full,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  capsule: { flex: 1, paddingHorizontal: CAPSULE_PADDING },
  round: { width: sizes.tabBar },
  indicator: {
    position: "absolute",
    top: CAPSULE_PADDING,
    bottom: CAPSULE_PADDING,
    left: CAPSULE_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.tabIndicator,
  },
}));
