import { act, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { Sheet } from ".";
import { openScreen } from "../routes/navigation";
import { getButton, renderScreen } from "../testing";
import { renderApp } from "../testing/renderApp";

it("closes when a notification opens another screen", async () => {
  const { user } = await renderApp({ destination: { name: "AccountSettings" } });
  await user.press(getButton("Sign out"));

  await act(async () => openScreen({ name: "Notifications" }));

  expect(screen.queryByText("Cancel", { includeHiddenElements: true })).toBeNull();
});

it("dismisses the keyboard of the screen under it", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await renderScreen(<Sheet visible title="Add a photo" onClose={jest.fn()} />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});
