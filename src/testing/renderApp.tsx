import { act } from "@testing-library/react-native";

import { App } from "../App";
import { type Destination, navigationRef, openScreen } from "../routes/navigation";
import { type RenderOptions, type RenderResult, renderRoot } from "./render";

/** Renders the whole app, and opens `destination` if one is given. */
export async function renderApp({
  destination,
  ...options
}: RenderOptions & { destination?: Destination } = {}): Promise<RenderResult> {
  const result = await renderRoot(
    (props) => <App {...props} />,
    () => navigationRef.isReady(),
    options,
  );
  if (destination) await act(async () => openScreen(destination));
  return result;
}
