import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Dimensions, Platform } from "react-native";

import { App } from "../src/App";
import type { DeviceAdapters } from "../src/device";
import { expoAdapters } from "../src/device/expo";
import { createBrowserAdapters } from "./browser";
import { TestLogins } from "./TestLogins";

/** `npm run dev` starts the server on Metro's machine, and passes its port. */
function getDevServerUrl(host: string): string {
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8000}`;
}

function startApp(adapters: DeviceAdapters, apiUrl: string, hasTestLogins = true): void {
  registerRootComponent(() => (
    <App
      adapters={adapters}
      apiUrl={apiUrl}
      SignInFooter={hasTestLogins ? TestLogins : undefined}
    />
  ));
}

function startOnPhone(): void {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  startApp(expoAdapters, getDevServerUrl(metroUrl.hostname));
}

async function startInBrowser(): Promise<void> {
  // A browser always reports a font scale of 1. This listener runs before those of the app.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = window.previewFontScale ?? 1;
  });
  const options = window.previewOptions ?? {};
  const apiUrl = options.apiUrl ?? getDevServerUrl(window.location.hostname);
  startApp(await createBrowserAdapters(options), apiUrl, options.hasTestLogins);
}

if (Platform.OS === "web") {
  void startInBrowser();
} else {
  startOnPhone();
}
