import { render, screen, userEvent } from "@testing-library/react-native";

import { ErrorBoundary, Text } from ".";

it("mounts its children again after Try again", async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error("render failed");
    return <Text>Home</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });

  shouldThrow = false;
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Home")).toBeOnTheScreen();
});
