import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { Icon } from "iconsax-react-nativejs";

/** Builds a `tabBarIcon` option that fills `TabIcon` while its tab is selected. */
export function createTabIcon(TabIcon: Icon): BottomTabNavigationOptions["tabBarIcon"] {
  return function renderTabIcon({ focused, color, size }) {
    return <TabIcon size={size} color={color} variant={focused ? "Bold" : "Linear"} />;
  };
}
