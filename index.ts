import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { expoAdapters } from "./src/device/expo";
import { parseApiUrl } from "./src/api/apiUrl";

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { adapters: expoAdapters, apiUrl }));
