import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Text, type TextProps } from "./Text";

/** Text that screen readers announce when it appears or changes. No role does that on a phone. */
export function AlertText({ children, ...props }: TextProps & { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
