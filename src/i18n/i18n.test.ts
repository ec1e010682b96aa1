import { i18n } from ".";

it("selects the plural form by count", () => {
  expect(i18n.t("api.throttledSeconds", { count: 1 })).toMatch(/1 second\.$/);
  expect(i18n.t("api.throttledSeconds", { count: 2 })).toMatch(/2 seconds\.$/);
});
