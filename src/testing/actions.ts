import { act, fireEvent, screen } from "@testing-library/react-native";

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole("button", { name });
}

/** Replaces the text of the field `label` in one event, and waits for its validation. */
export async function enterText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
