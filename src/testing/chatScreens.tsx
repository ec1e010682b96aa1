import { screen } from "@testing-library/react-native";

import { ThreadScreen } from "../pages/chat/ThreadScreen";
import { enterText, getButton } from "./actions";
import { THREAD_ID } from "./chatFactories";
import { type RenderOptions, type RenderResult, renderScreen } from "./render";

/** Renders the thread of `FakeChatServer`, and waits until its header is shown. */
export async function renderThread(options?: RenderOptions): ReturnType<typeof renderScreen> {
  const route = { params: { threadId: THREAD_ID } };
  const result = await renderScreen(<ThreadScreen route={route} />, options);
  await screen.findByRole("button", { name: /^(Mute|Unmute)$/ });
  return result;
}

export async function sendText(
  user: RenderResult["user"],
  text: string,
  label = "Message",
): Promise<void> {
  await enterText(label, text);
  await user.press(getButton("Send"));
}
