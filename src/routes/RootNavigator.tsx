import { createStaticNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useOptionalAccount } from "../services/session/AccountProvider";
import { useNavigationTheme } from "../theme";
import { navigationRef, useNavigationRequests } from "./navigation";
import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const membership = useOptionalAccount()?.membership;
  useNavigationRequests();

  // A new key resets the stack, so no screen outlives the workplace or the access it was opened with.
  const accessKey = membership && `${membership.id}:${membership.role}:${membership.active}`;
  return <Navigation key={accessKey} ref={navigationRef} theme={theme} />;
}
