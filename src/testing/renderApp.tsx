import { act } from "@testing-library/react-native";

import { App } from "../App";
import { type Destination, navigationRef, openScreen } from "../routes/navigation";
import { API_URL } from "./mockServer";
import { type RenderOptions, type RenderResult, renderRoot } from "./render";

/** Renders the whole app, and opens `destination` if one is given. */
export async function renderApp({
  destination,
  ...options
}: RenderOptions & { destination?: Destination } = {}): Promise<RenderResult> {
  const result = await renderRoot(
    (adapters) => <App adapters={adapters} apiUrl={API_URL} />,
    () => navigationRef.isReady(),
    options,
  );
  if (destination) await act(async () => openScreen(destination));
  return result;
}
