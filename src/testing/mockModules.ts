// The mocks that these libraries publish for Jest. Device features are not mocked here: tests hand
// in fake adapters instead.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Tests control the network and the socket through FakeNetwork and FakeSocket.
jest.mock("expo-network", () => jest.requireActual("./FakeNetwork").fakeNetwork);
jest.mock("socket.io-client", () => ({
  io: (_url: string, options: { auth: { token: string } }) =>
    new (jest.requireActual("./FakeSocket").FakeSocket)(options.auth.token),
}));

// A throttled write would land in the next test's storage.
jest.mock("@tanstack/query-async-storage-persister", () => ({
  createAsyncStoragePersister: (options: object) =>
    jest
      .requireActual("@tanstack/query-async-storage-persister")
      .createAsyncStoragePersister({ ...options, throttleTime: 0 }),
}));

jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: jest.requireActual("./FakeModal").FakeModal,
}));

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
