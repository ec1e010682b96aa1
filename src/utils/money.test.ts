import { formatMoney, formatMoneyInput, getCurrencySymbol, parseMoney } from "./money";

const USD = { currency: "USD", currencyDigits: 2 };
const KRW = { currency: "KRW", currencyDigits: 0 };
const KWD = { currency: "KWD", currencyDigits: 3 };

it("formats the same minor units by each currency's digits", () => {
  expect(formatMoney(120000, KRW)).toBe("₩120,000");
  expect(formatMoney(120000, USD)).toBe("$1,200.00");
  expect(formatMoney(120000, KWD)).toMatch(/^KWD\s120\.000$/);
});

it("prefers the server's digits to the phone's", () => {
  expect(formatMoney(1850, { currency: "USD", currencyDigits: 0 })).toBe("$1,850");
});

it("returns the currency's symbol", () => {
  expect([USD, KRW, KWD].map(getCurrencySymbol)).toEqual(["$", "₩", "KWD"]);
});

it.each([
  ["18.5", USD, 1850],
  ["18,50", USD, 1850],
  ["19.99", USD, 1999],
  [" 18. ", USD, 1800],
  [".5", USD, 50],
  ["1,200", USD, 120000],
  ["1,200.05", USD, 120005],
  ["10,030", KRW, 10030],
  ["1.250", KWD, 1250],
])("parses %j in %j as %i", (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});

it.each([
  ["", USD],
  [".", USD],
  ["abc", USD],
  ["-5", USD],
  ["1e3", USD],
  ["18.505", USD],
  ["1.2.3", USD],
  ["1.200.05", USD],
  ["9".repeat(20), USD],
  ["100.5", KRW],
  ["10.000", KRW],
  ["1,250", KWD],
])("rejects %j in %j", (text, currency) => {
  expect(parseMoney(text, currency)).toBeNull();
});

it.each([USD, KRW, KWD])("parses its own input text of $currency exactly", (currency) => {
  for (let minorUnits = 0; minorUnits < 2_000_000; minorUnits += 997) {
    expect(parseMoney(formatMoneyInput(minorUnits, currency), currency)).toBe(minorUnits);
  }
});
