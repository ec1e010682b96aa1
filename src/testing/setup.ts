import "../i18n";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";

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

// The library's own cleanup yields to the event loop first, which lets timers and responses update
// the finished test's tree outside `act`. Importing from "pure" registers this hook ahead of it.
afterEach(cleanupAsync);

afterAll(() => mockServer.close());
