import type { Page } from "@playwright/test";

import {
  setRate,
  updateMembership,
  updateWorkplaceSettings,
} from "../../src/api/generated/sdk.gen";
import { capture, expect, pickDateTime, setOffline, test } from "../support";
import { sendTap } from "../support/attendance";
import { getButton, getField, openSettingsRow } from "../support/forms";
import { openMember, openWorkersTab } from "../support/team";

const TEAM_ROUTES = /\/(memberships|attendance\/roster|audit-entries)\b/;
const LONG_NAME = "Maria Fernanda de los Ángeles Rodríguez-Villanueva";

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("admin home", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await expect(page.getByText(/Working now · /)).toBeVisible();
  await capture(page, "team/home", { hasVariants: true });
  await scrollToText(page, /^Off · /);
  await capture(page, "team/home-end");
  await setOffline(page, true);
  await scrollToText(page, /Working now · /);
  await capture(page, "team/home-offline");
});

test("workers and a member", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openWorkersTab(page);
  await expect(page.getByText(/working now$/)).toBeVisible();
  await capture(page, "team/workers", { hasVariants: true });
  await page.getByText(/^Former/).click();
  await capture(page, "team/workers-former");
  await page.getByLabel("Search members").fill("zzz");
  await capture(page, "team/workers-no-matches");
  await page.getByLabel("Search members").fill("leo");
  await openMember(page, "Leo Marsh");
  await expect(page.getByText("Rate set")).toBeVisible();
  await capture(page, "team/member-former");
  await getButton(page, "Back").click();
  await getButton(page, "Clear search").click();
  await page.getByText("Current", { exact: true }).click();

  await openMember(page, "Mina Kim");
  await expect(page.getByText("mina@example.com")).toBeVisible();
  await capture(page, "team/member", { hasVariants: true });
  await scrollToText(page, "Access");
  await capture(page, "team/member-end");
  await getButton(page, "Deactivate").click();
  await capture(page, "team/deactivate");
});

test("rate form", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openMember(page, "Mina Kim");
  await getButton(page, "Change rate").click();
  await getButton(page, "Save rate").click();
  await capture(page, "team/rate-invalid");
  await getField(page, "New rate").fill("19.25");
  await capture(page, "team/rate", { hasVariants: true });
  await pickDateTime(getButton(page, /^Takes effect on/), "2027-03-01");
  await getButton(page, "Save rate").click();
  await capture(page, "team/rate-backdate");
});

test("settings and history", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openWorkersTab(page);
  await getButton(page, "Workplace history").click();
  await expect(page.getByText(/by Dana Ortiz/).first()).toBeVisible();
  await capture(page, "team/history", { hasVariants: true });
  await getButton(page, "Back").click();
  await getButton(page, "Workplace settings").click();
  await expect(page.getByText(/are fixed/)).toBeVisible();
  await capture(page, "team/settings", { hasVariants: true });
  await scrollToText(page, "Record keeping");
  await capture(page, "team/settings-end");
});

test("a worker's history and leaving", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openSettingsRow(page, "Your history");
  await expect(page.getByText(/by Mina Kim/).first()).toBeVisible();
  await capture(page, "team/history-own");
  await getButton(page, "Back").click();
  await getButton(page, "Leave workplace").click();
  await capture(page, "team/leave");
});

test("a new workplace", async ({ accounts, clock, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await expect(page.getByText("Set up your workplace")).toBeVisible();
  await capture(page, "team/home-new", { hasVariants: true });
  await openWorkersTab(page);
  await capture(page, "team/workers-alone");
  await getButton(page, "Get a new code").click();
  await capture(page, "team/invite-replace");
  await getButton(page, "Cancel").click();
  await clock.advance({ hours: 8 * 24 });
  await expect(page.getByText("Expired").last()).toBeVisible();
  await capture(page, "team/invite-expired");
  await getButton(page, "Workplace settings").click();
  await expect(getButton(page, /^Currency/)).toBeVisible();
  await capture(page, "team/settings-new");
});

test("a team that needs attention", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const { client } = admin;
  const worker = await accounts.createWorker(admin, { displayName: LONG_NAME });
  const colleague = await accounts.createWorker(admin, { hourlyRate: 1850 });
  await sendTap(worker, "in", 95);
  await sendTap(colleague, "out");
  const path = { membershipId: colleague.membership.id };
  await setRate({ client, path, body: { hourlyRate: 1700, effectiveDate: "2027-03-01" } });
  await setRate({ client, path, body: { hourlyRate: 2000, effectiveDate: "2027-05-01" } });
  await updateMembership({ client, path, body: { role: "admin" } });
  await updateWorkplaceSettings({ client, body: { weekStartDay: 6, nightStart: "23:00" } });

  const page = await openApp(admin);
  await scrollToText(page, /Needs attention/);
  await capture(page, "team/home-attention", { hasVariants: true });
  await openMember(page, "Maria");
  await capture(page, "team/member-without-rate", { hasVariants: true });
  await getButton(page, "Back").click();
  await capture(page, "team/workers-long-name");
  await openMember(page, "Mina Kim");
  await expect(page.getByText("Upcoming")).toBeVisible();
  await capture(page, "team/member-rates", { hasVariants: true });
  await getButton(page, "Back").click();
  await getButton(page, "Workplace history").click();
  await expect(page.getByText("Settings changed")).toBeVisible();
  await capture(page, "team/history-changes");
});

for (const state of ["loading", "error"]) {
  test(state, async ({ accounts, openApp }) => {
    const page = await openApp(await accounts.signInDemoUser("dana"), {
      beforeLaunch: (newPage) =>
        newPage.route(TEAM_ROUTES, (route) => (state === "error" ? route.abort() : undefined)),
    });
    const marker =
      state === "error"
        ? getButton(page, "Retry")
        : page.getByRole("progressbar", { name: "Loading" });
    await expect(marker.first()).toBeVisible();
    await capture(page, `team/home-${state}`);
    await openWorkersTab(page);
    await expect(marker.first()).toBeVisible();
    await capture(page, `team/workers-${state}`);
    await getButton(page, "Workplace history").click();
    await expect(marker.first()).toBeVisible();
    await capture(page, `team/history-${state}`);
  });
}
