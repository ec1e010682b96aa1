import { act, renderHook } from "@testing-library/react-native";

import { useLiveValue } from "./useLiveValue";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it("re-renders only when the value changes", () => {
  const renderedMinutes = [];
  renderHook(() => renderedMinutes.push(useLiveValue(() => Math.floor(Date.now() / 60_000))));

  for (let second = 0; second < 150; second += 1) act(() => jest.advanceTimersByTime(1000));

  expect(renderedMinutes).toEqual([0, 1, 2]);
});
