import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary, ToastHost } from "./components";
import { type DeviceAdapters, DeviceProvider } from "./device";
import { LanguageProvider } from "./i18n/LanguageProvider";
import { ReminderCanceller } from "./pages/corrections/reminder/ReminderScheduler";
import { SessionProvider, useSessionState } from "./services/session/SessionProvider";
import { SignedInProviders } from "./services/SignedInProviders";
import { UserStoreProvider } from "./services/storage/UserStoreProvider";
import { UserStoreRegistry } from "./services/storage/userStoreRegistry";
import { ThemeProvider } from "./theme";

export interface AppProvidersProps {
  adapters: DeviceAdapters;
  apiUrl: string;
  /** Defaults to the stores of this process. */
  userStores?: UserStoreRegistry;
}

const processUserStores = new UserStoreRegistry();

export function AppProviders({
  adapters,
  apiUrl,
  userStores = processUserStores,
  children,
}: PropsWithChildren<AppProvidersProps>): ReactNode {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider adapters={adapters}>
            <LanguageProvider>
              <ThemeProvider>
                <UserStoreProvider registry={userStores}>
                  <SessionProvider apiUrl={apiUrl}>
                    <View style={styles.fill} onLayout={() => hideSplashScreen()}>
                      <ErrorBoundary>
                        <SessionScope>{children}</SessionScope>
                      </ErrorBoundary>
                    </View>
                  </SessionProvider>
                </UserStoreProvider>
                <ToastHost />
              </ThemeProvider>
            </LanguageProvider>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Remounts its children for each session, so that no state passes from one user to the next. */
function SessionScope({ children }: PropsWithChildren): ReactNode {
  const { session } = useSessionState();
  if (!session) {
    return (
      <>
        <ReminderCanceller />
        {children}
      </>
    );
  }
  return <SignedInProviders key={session.token}>{children}</SignedInProviders>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
