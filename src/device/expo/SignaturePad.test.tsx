import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { SignaturePad } from "./SignaturePad";

const mockInjectJavaScript = jest.fn();

// Only the native WebView is replaced: the messages go through the signature library's own code.
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

function renderPad(props = {}) {
  const ref = createRef();
  render(<SignaturePad ref={ref} accessibilityLabel="Signature" inkColor="#111" {...props} />);
  return ref.current;
}

function postMessage(data) {
  fireEvent(screen.getByTestId("web-view"), "message", { nativeEvent: { data } });
}

it("loads a page that refers to no remote resource", () => {
  renderPad();

  const { html } = screen.getByTestId("web-view").props.source;
  expect(html).toContain("<canvas>");
  expect(html).not.toMatch(/(src=|href=|url\()["']?(https?:)?\/\//);
});

it("reports the start and the end of a stroke", () => {
  const events = [];
  renderPad({ onStrokeStart: () => events.push("start"), onStrokeEnd: () => events.push("end") });

  postMessage("BEGIN");
  postMessage("END");

  expect(events).toEqual(["start", "end"]);
});

it("reports the end of a stroke that the system cancels", () => {
  const onStrokeEnd = jest.fn();
  renderPad({ onStrokeEnd });
  postMessage("BEGIN");

  fireEvent(screen.getByTestId("web-view"), "touchCancel");

  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});

it("reads the drawing as a PNG data URL", async () => {
  const png = renderPad().readPng();

  postMessage("data:image/png;base64,aW5r");

  expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining("readSignature()"));
  expect(await png).toBe("data:image/png;base64,aW5r");
});

it("reads null from a blank pad", async () => {
  const png = renderPad().readPng();

  postMessage("EMPTY");

  expect(await png).toBeNull();
});

it("reads null when the page was still loading", async () => {
  const png = renderPad().readPng();

  fireEvent(screen.getByTestId("web-view"), "loadEnd");

  expect(await png).toBeNull();
});

it("clears the drawing", () => {
  renderPad().clear();

  expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining("clearSignature()"));
});
