import { createIntegerSchema, createMoneySchema, createTextSchema } from "./validation";

const reasonSchema = createTextSchema({ minLength: 2, maxLength: 3, requiredMessage: "Say why." });
const daysSchema = createIntegerSchema({ min: 1, max: 365 });
const rateSchema = createMoneySchema({ currency: "USD", currencyDigits: 2 });

it.each([
  [undefined, "Say why."],
  ["  ", "Say why."],
  [" a ", "Write at least 2 characters."],
  ["abcd", "Keep it to 3 characters or fewer."],
])("rejects the text %j", (text, message) => {
  expect(() => reasonSchema.validateSync(text)).toThrow(message);
});

it("counts an emoji as one character", () => {
  expect(reasonSchema.isValidSync("🍜🍜🍜")).toBe(true);
});

it.each(["", "1", "365"])("accepts %j as an optional integer", (text) => {
  expect(daysSchema.isValidSync(text)).toBe(true);
});

it.each(["0", "366", "1.5", "-1", "ten"])("rejects the integer %j", (text) => {
  expect(() => daysSchema.validateSync(text)).toThrow("Enter a whole number from 1 to 365.");
});

it.each([
  ["", "Enter an amount."],
  ["18.505", "Enter an amount like 18.50."],
  ["0", "Enter at least $0.01."],
  ["10000000.01", "Enter no more than $10,000,000.00."],
])("rejects the amount %j", (text, message) => {
  expect(() => rateSchema.validateSync(text)).toThrow(message);
});

it("accepts an amount with a decimal comma", () => {
  expect(rateSchema.isValidSync("18,50")).toBe(true);
});
