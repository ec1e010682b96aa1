import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { ActionSheet, showToast } from ".";
import { renderScreen } from "../testing";

function MessageActions({ onCopy }) {
  const [visible, setVisible] = useState(true);
  return (
    <ActionSheet
      visible={visible}
      onClose={() => setVisible(false)}
      title="Message"
      actions={[{ label: "Copy", onPress: onCopy }]}
    />
  );
}

it("closes and runs the chosen action once", async () => {
  const onCopy = jest.fn();
  const { user } = await renderScreen(<MessageActions onCopy={onCopy} />);

  await user.press(screen.getByRole("button", { name: "Copy" }));

  expect(onCopy).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Message")).toBeNull();
});

it("closes without an action on Android's back button", async () => {
  const onCopy = jest.fn();
  await renderScreen(<MessageActions onCopy={onCopy} />);

  fireEvent(screen.getByText("Message"), "requestClose");

  expect(onCopy).not.toHaveBeenCalled();
  expect(screen.queryByText("Message")).toBeNull();
});

it("keeps a toast that was shown as the sheet closed", async () => {
  const { user } = await renderScreen(
    <MessageActions onCopy={() => showToast({ title: "Copied" })} />,
  );

  await user.press(screen.getByRole("button", { name: "Copy" }));

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
});
