import type { Page } from "@playwright/test";

import { openWorkplaceContracts } from "../support/contracts";
import { openCorrectionsList } from "../support/corrections";
import { openDocumentOverview } from "../support/documents";
import { getButton } from "../support/forms";
import { openPayrollTab } from "../support/payroll";
import { defineLoadStateTests, type ScreenCase } from "../support/states";
import { openWorkersTab } from "../support/team";

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

const SCREENS: Omit<ScreenCase, "userName">[] = [
  { name: "team/home", urlPattern: /\/attendance\/roster/ },
  { name: "team/workers", urlPattern: /\/memberships\?/, open: openWorkersTab },
  {
    name: "team/member",
    urlPattern: /\/memberships(\?|\/[^/]+$)/,
    open: (page) => pressButtons(page, /^Jun Lee, Since/),
  },
  {
    name: "team/history",
    urlPattern: /\/audit-entries/,
    open: (page) => openWorkersTab(page).then(() => pressButtons(page, "Workplace history")),
  },
  {
    name: "team/settings",
    urlPattern: /\/workplaces\/settings/,
    open: (page) => openWorkersTab(page).then(() => pressButtons(page, "Workplace settings")),
  },
  { name: "corrections/list", urlPattern: /\/corrections\?/, open: openCorrectionsList },
  {
    name: "corrections/form",
    urlPattern: /\/shifts\?/,
    open: (page) => pressButtons(page, /^Tom Novak.*Needs correction/),
  },
  { name: "contracts/list", urlPattern: /\/contracts\?.*status=/, open: openWorkplaceContracts },
  {
    name: "contracts/member-list",
    urlPattern: /\/contracts\?.*membershipId=/,
    open: (page) => pressButtons(page, /^Jun Lee, Since/, "Contracts"),
  },
  {
    name: "contracts/editor",
    urlPattern: /\/contracts\?.*membershipId=/,
    async open(page) {
      await pressButtons(page, /^Contracts, /, "New contract");
      await page.getByRole("radio", { name: "Jun Lee" }).click();
    },
  },
  {
    name: "documents/detail",
    urlPattern: /\/document-requirements\?/,
    open: (page) => openDocumentOverview(page).then(() => pressButtons(page, /Mina Kim.*Expired/)),
  },
  {
    name: "documents/member",
    urlPattern: /\/document-requirements\?/,
    open: (page) => pressButtons(page, /^Jun Lee, Since/, "Documents"),
  },
  { name: "payroll/month", urlPattern: /\/payroll\?/, open: openPayrollTab },
  {
    name: "workplaces/create",
    urlPattern: /\/workplaces\/options/,
    open: (page) => pressButtons(page, /switch workplace/, /Create a workplace/),
  },
];

defineLoadStateTests(SCREENS.map((screen) => ({ ...screen, userName: "dana" })));
