import { themes } from "./colors";

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("calculates a contrast of 21 for black on white", () => {
  expect(calculateContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.values(themes))("$scheme theme", ({ colors, tones }) => {
  it.each([
    ["text", "background"],
    ["text", "surface"],
    ["text", "input"],
    ["text", "calendarLow"],
    ["text", "calendarMedium"],
    ["text", "calendarHigh"],
    ["placeholder", "input"],
    ["placeholder", "surface"],
    ["onPrimary", "primary"],
    ["onBadge", "badge"],
    ["tabIdle", "tabBar"],
    ["tabSelected", "tabBar"],
  ])("%s on %s has a contrast of at least 4.5", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ["controlOutline", "surface"],
    ["primary", "surface"],
    ["onClock", "clockOffStart"],
    ["onClock", "clockWorkingStart"],
  ])("%s on %s, a control or large text, has at least 3", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.entries(tones))(
    "%s text has at least 4.5 on every ground",
    (_, { text, tint }) => {
      for (const background of [tint, colors.surface, colors.background, colors.input]) {
        expect(calculateContrast(text, background)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );
});
