import type { Page } from "@playwright/test";

import { es } from "../../src/i18n/es";
import { ko } from "../../src/i18n/ko";
import { capture, expect, test } from "../support";
import { getButton } from "../support/forms";

const LOCALES = [
  { locale: "ko-KR", text: ko, dayLabel: /^3월 17일 수요일/ },
  { locale: "es-MX", text: es, dayLabel: /^miércoles, 17 de marzo/ },
];

for (const { locale, text, dayLabel } of LOCALES) {
  const options = { contextOptions: { locale } };

  async function captureScreen(page: Page, name: string): Promise<void> {
    await expect(page.getByRole("progressbar", { name: text.common.loading })).toHaveCount(0);
    await capture(page, `languages/${locale}/${name}`);
  }

  async function captureTab(page: Page, name: keyof typeof text.navigation): Promise<void> {
    await page.getByRole("tab", { name: text.navigation[name] }).click();
    await captureScreen(page, name.toLowerCase());
  }

  async function captureDetail(page: Page, buttonName: string, name: string): Promise<void> {
    await page.getByRole("button", { name: buttonName }).first().click();
    await captureScreen(page, name);
    await getButton(page, text.common.back).click();
  }

  test.describe(locale, () => {
    test.slow();

    test("sign-in", async ({ openApp }) => {
      const page = await openApp(undefined, options);
      await expect(getButton(page, text.auth.signIn.submit)).toBeVisible();
      await captureScreen(page, "sign-in");
    });

    test("worker", async ({ accounts, openApp }) => {
      const page = await openApp(await accounts.signInDemoUser("mina"), options);
      await captureTab(page, "Home");
      await captureTab(page, "Messages");
      await captureTab(page, "Files");
      await captureTab(page, "Settings");
      await captureDetail(page, text.settings.language.title, "language");
      await captureTab(page, "Records");
      await getButton(page, dayLabel).click();
      await captureScreen(page, "day");
      await captureDetail(page, text.corrections.request, "correction-form");
    });

    test("admin", async ({ accounts, openApp }) => {
      const page = await openApp(await accounts.signInDemoUser("dana"), options);
      await expect(page.getByText(text.team.home.yourTime)).toBeVisible();
      await captureScreen(page, "admin-home");
      await captureDetail(page, text.corrections.title, "corrections");
      await captureDetail(page, text.contracts.title, "contracts");
      await captureTab(page, "Workers");
      await captureTab(page, "Payroll");
    });
  });
}
