import { countCodePoints, getGreetingName, getInitials, matchesSearch } from "./text";

it.each([
  ["🍜🍜", 2],
  ["Jose\u0301", 4],
  ["  김민준 ", 3],
])("counts %j as %i code points", (text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});

it.each([
  ["mina kim", "MK"],
  ["José de la Cruz", "JC"],
  ["김민준", "김"],
  ["🍜 Bar", "🍜B"],
  ["", ""],
])("abbreviates %j as %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it("matches search words in any order, ignoring case and accents", () => {
  expect(matchesSearch("São Paulo", "paulo SAO")).toBe(true);
});

it("does not match when one search word is absent", () => {
  expect(matchesSearch("São Paulo", "sao tome")).toBe(false);
});

it.each([
  ["Mina Kim", "Mina"],
  ["José García López", "José"],
  ["김 민준", "김 민준"],
  ["山田 太郎", "山田 太郎"],
  ["Nguyễn Văn An", "Nguyễn Văn An"],
])("greets %s as %s", (name, expected) => {
  expect(getGreetingName(name)).toBe(expected);
});
