import type { ReactNode } from "react";
import { Image } from "react-native";

import type { AuthenticatedImageProps } from "../../src/device";

/** Loads nothing. `fireEvent(image, "load", size)` and `fireEvent(image, "error")` settle it. */
export function FakeAuthenticatedImage(props: AuthenticatedImageProps): ReactNode {
  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={props.accessibilityLabel}
      source={{ uri: props.url, headers: props.headers }}
      style={props.style}
    />
  );
}
