import { countMinutesBetween, createTimestamp, getToday, getUtcOffsetMinutes } from "./timestamp";

const INSTANT = new Date("2026-03-06T02:30:15Z");

describe.each([
  [240, "2026-03-06T06:30:15+04:00"],
  [345, "2026-03-06T08:15:15+05:45"],
  [-210, "2026-03-05T23:00:15-03:30"],
  [0, "2026-03-06T02:30:15+00:00"],
])("with an offset of %i minutes", (utcOffsetMinutes, timestamp) => {
  it("creates the wall-clock timestamp", () => {
    expect(createTimestamp(INSTANT, utcOffsetMinutes)).toBe(timestamp);
  });

  it("reads the offset back", () => {
    expect(getUtcOffsetMinutes(timestamp)).toBe(utcOffsetMinutes);
  });
});

it("takes today from the workplace's offset", () => {
  expect(getToday(-300, INSTANT)).toBe("2026-03-05");
});

it("counts elapsed minutes across a daylight-saving gap", () => {
  expect(countMinutesBetween("2020-03-29T01:49:00+01:00", "2020-03-29T03:15:59+02:00")).toBe(26);
});
