import { type IconProps, Notification } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** A crossed-out bell, which Iconsax does not have. */
export function MutedIcon({ size, color }: IconProps): ReactElement {
  return (
    <View>
      <Notification size={size} color={color} />
      <Svg width={size} height={size} viewBox="0 0 24 24" style={StyleSheet.absoluteFill}>
        <Path d="M3 2.5 21 21.5" stroke={color} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
