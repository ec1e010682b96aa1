import "../i18n";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { mockServer } from "./mockServer";

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));

beforeEach(async () => {
  mockServer.resetHandlers();
  await AsyncStorage.clear();
});

afterAll(() => mockServer.close());
