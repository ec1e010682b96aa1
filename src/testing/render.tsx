import { type NavigationAction, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { createFakeAdapters, type FakeAdapters } from "../../dev/jest";
import type { MeResponse } from "../api/generated/types.gen";
import { AppProviders, type AppProvidersProps } from "../AppProviders";
import { writeSession } from "../services/session/sessionStorage";
import { UserStoreRegistry } from "../services/storage/userStoreRegistry";
import { createMe } from "./factories";
import { fakeNetwork } from "./FakeNetwork";
import { FakeSocket } from "./FakeSocket";
import { API_URL, mockApi } from "./mockServer";

export const TEST_TOKEN = "test-token";

export interface RenderOptions {
  /** The response to `GET /me`: a worker by default, or null to start signed out. */
  me?: MeResponse | null;
  /** The selected workplace. Defaults to the first membership's. */
  workplaceId?: string | null;
  adapters?: FakeAdapters;
}

export interface RenderResult {
  adapters: FakeAdapters;
  user: ReturnType<typeof userEvent.setup>;
  /** Unmounts and mounts again with the same storage, as a cold start does. */
  restart: () => Promise<void>;
}

/** Stores a session for `me`, then mounts `createRoot` and waits until `isReady`. */
export async function renderRoot(
  createRoot: (props: AppProvidersProps) => ReactElement,
  isReady: () => boolean,
  { me = createMe(), workplaceId, adapters = createFakeAdapters() }: RenderOptions,
): Promise<RenderResult> {
  if (me) {
    mockApi("GET /me", me);
    await writeSession(adapters.secureStorage, {
      token: TEST_TOKEN,
      userId: me.user.id,
      workplaceId:
        workplaceId === undefined ? (me.memberships[0]?.workplaceId ?? null) : workplaceId,
    });
  }

  async function mountRoot(): Promise<void> {
    render(createRoot({ adapters, apiUrl: API_URL, userStores: new UserStoreRegistry() }));
    await waitFor(() => expect(isReady()).toBe(true), { interval: 5 });
  }

  await mountRoot();
  return {
    adapters,
    user: userEvent.setup(),
    async restart() {
      // Lets the query cache finish writing to storage.
      await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
      screen.unmount();
      await mountRoot();
    },
  };
}

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the only screen, inside the app's providers. What it asks the navigator to
 * do is appended to `navigationActions`. To follow a journey across screens, use `renderApp`.
 */
export async function renderScreen(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult & { navigationActions: NavigationAction[] }> {
  const navigationActions: NavigationAction[] = [];
  let isReady = false;

  function createRoot(props: AppProvidersProps): ReactElement {
    isReady = false;
    return (
      <AppProviders {...props}>
        <NavigationContainer
          onReady={() => (isReady = true)}
          onUnhandledAction={(action) => navigationActions.push(action)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  return { ...(await renderRoot(createRoot, () => isReady, options)), navigationActions };
}

/** Turns the phone's network on or off, for HTTP and the socket. Also works before rendering. */
export async function setOnline(isOnline: boolean): Promise<void> {
  FakeSocket.isReachable = isOnline;
  await act(async () => fakeNetwork.setConnected(isOnline));
}
