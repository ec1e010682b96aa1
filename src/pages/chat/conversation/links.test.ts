import { splitLinks } from "./links";

it.each([
  ["See https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
  ["(see http://example.com/a)", ["http://example.com/a"]],
  ["https://example.com/Tea_(meal)!", ["https://example.com/Tea_(meal)"]],
  ["www.example.com, then https://example.org", ["https://www.example.com", "https://example.org"]],
  ["javascript:alert(1) tel:123 file:///a 8.30am", []],
])("finds the links in %s", (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join("")).toBe(text);
});
