import { formatDuration, formatSignedDuration, formatSpokenDuration } from "./duration";

it.each([
  [0, "0m"],
  [59, "59m"],
  [95, "1h35m"],
  [480, "8h00m"],
  [6250, "104h10m"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [10, "+10m"],
  [-65, "−1h05m"],
  [0, "0m"],
])("formats a difference of %i minutes as %s", (minutes, expected) => {
  expect(formatSignedDuration(minutes)).toBe(expected);
});

it.each([
  [0, "0 minutes"],
  [61, "1 hour 1 minute"],
  [480, "8 hours"],
])("spells %i minutes as %s", (minutes, expected) => {
  expect(formatSpokenDuration(minutes)).toBe(expected);
});
