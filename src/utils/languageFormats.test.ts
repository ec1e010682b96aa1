import { i18n } from "../i18n";
import { formatDate, formatDuration, formatMoney, formatMonth, listWeekdayNames } from ".";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "es", regionCode: "ES" }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

it.each([
  ["ko", "2027년 1월 13일", "2027년 1월", "1시간 35분"],
  ["es", "13 de enero de 2027", "enero de 2027", "1h35m"],
])("formats dates and durations in %s", async (language, date, month, duration) => {
  await i18n.changeLanguage(language);

  expect(formatDate("2027-01-13", "long")).toBe(date);
  expect(formatMonth("2027-01")).toBe(month);
  expect(formatDuration(95)).toBe(duration);
});

it("formats money for the language and the phone's region", async () => {
  await i18n.changeLanguage("es");

  expect(formatMoney(1234550, { currency: "EUR", currencyDigits: 2 })).toMatch(/^12\.345,50\s€$/);
});

it("keeps the phone's first weekday in another language", async () => {
  await i18n.changeLanguage("ko");

  expect(listWeekdayNames().join("")).toBe("월화수목금토일");
});
