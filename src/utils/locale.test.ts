import {
  formatDate,
  formatMoneyInput,
  formatTime,
  listWeekdayNames,
  parseDecimal,
  parseMoney,
} from ".";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "de", regionCode: "DE" }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

const EUR = { currency: "EUR", currencyDigits: 2 };

describe("English on a phone set to Germany", () => {
  it("writes dates in English in the region's order", () => {
    expect(formatDate("2027-05-01", "long")).toBe("1 May 2027");
  });

  it("uses the 24-hour clock", () => {
    expect(formatTime("2027-01-13T17:04:00+01:00")).toBe("17:04");
  });

  it("starts the week on Monday", () => {
    expect(listWeekdayNames().join("")).toBe("MTWTFSS");
  });

  it("fills a money field with a decimal comma", () => {
    expect(formatMoneyInput(1850, EUR)).toBe("18,50");
  });

  it("reads a period before three digits as grouping", () => {
    expect(parseMoney("1.200", EUR)).toBe(120000);
    expect(parseMoney("1.200,5", EUR)).toBe(120050);
  });

  it("parses a decimal comma", () => {
    expect(parseDecimal("37,5")).toBe(37.5);
  });
});
