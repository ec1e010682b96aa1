import "../i18n";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import { fakeNetwork } from "./FakeNetwork";
import { FakeSocket } from "./FakeSocket";
import { mockServer } from "./mockServer";

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));

beforeEach(async () => {
  mockServer.resetHandlers();
  FakeSocket.reset();
  fakeNetwork.setConnected(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterAll(() => mockServer.close());
