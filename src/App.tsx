import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";

import { AppProviders, type AppProvidersProps } from "./AppProviders";
import { SignInFooterContext, type SignInFooterProps } from "./pages/auth/SignInFooterContext";
import { RootNavigator } from "./routes/RootNavigator";

export type { SignInFooterProps };

interface AppProps extends AppProvidersProps {
  /** Rendered under the sign-in form. */
  SignInFooter?: ComponentType<SignInFooterProps>;
}

// The splash screen stays until the fonts and the stored session have loaded.
void preventAutoHideAsync();

export function App({ SignInFooter, ...providerProps }: AppProps): ReactNode {
  return (
    <AppProviders {...providerProps}>
      <SignInFooterContext value={{ SignInFooter }}>
        <RootNavigator />
      </SignInFooterContext>
    </AppProviders>
  );
}
