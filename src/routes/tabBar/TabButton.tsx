import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge, Pressable, Text } from "../../components";
import { useCompactLayout, useTheme } from "../../theme";

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  selected: boolean;
  iconOnly: boolean;
  onPress: () => void;
}

export function TabButton({ options, selected, iconOnly, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useCompactLayout();
  const { title: label = "", tabBarBadge, tabBarIcon } = options;
  const count = Number(tabBarBadge ?? 0);
  const color = selected ? colors.tabSelected : colors.tabIdle;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t("common.labelWithCount", { label, count }) : label}
      feedback="opacity"
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        {tabBarIcon?.({ focused: selected, color, size: iconOnly ? 26 : 24 })}
        <Badge count={count} style={styles.badge} />
      </View>
      {!iconOnly && (
        <Text
          variant="micro"
          weight={selected ? "bold" : "medium"}
          numberOfLines={1}
          // Like the system tab bars, the labels keep their size with large text.
          allowFontScaling={false}
          style={[{ color }, isCompact && styles.compactLabel]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1 },
  badge: { position: "absolute", top: -5, left: 13 },
  compactLabel: { letterSpacing: -0.3 },
});
