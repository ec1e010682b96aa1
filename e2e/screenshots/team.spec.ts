import type { Page } from "@playwright/test";

import {
  setRate,
  updateMembership,
  updateWorkplaceSettings,
} from "../../src/api/generated/sdk.gen";
import { capture, expect, pickDateTime, test } from "../support";
import { sendTap } from "../support/attendance";
import { getButton, getField, openSettingsRow } from "../support/forms";
import { captureBusyState, LONG_NAME } from "../support/states";
import { openMember, openWorkersTab } from "../support/team";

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
  await capture(page, "team/home");
  await scrollToText(page, /^Off · /);
  await capture(page, "team/home-end");
});

test("workers and a member", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openWorkersTab(page);
  await expect(page.getByText(/working now$/)).toBeVisible();
  await capture(page, "team/workers");
  await page.getByText(/^Former/).click();
  await capture(page, "team/workers-former");
  await page.getByLabel("Search members").fill("zzz");
  await capture(page, "team/workers-no-matches");
  await page.getByLabel("Search members").fill("leo");
  await openMember(page, "Leo Marsh");
  await expect(page.getByText("Rate set").first()).toBeVisible();
  await capture(page, "team/member-former");
  await getButton(page, "Back").click();
  await getButton(page, "Clear search").click();
  await page.getByText("Current", { exact: true }).click();

  await openMember(page, "Mina Kim");
  await expect(page.getByText("mina@example.com")).toBeVisible();
  await capture(page, "team/member");
  await scrollToText(page, "Access");
  await capture(page, "team/member-end");
  await getButton(page, "Deactivate").click();
  await capture(page, "team/deactivate");
});

test("a member's records", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openMember(page, "Mina Kim");
  await getButton(page, /^Records/).click();
  await expect(page.getByText("Total time")).toBeVisible();
  await capture(page, "team/member-records");
});

test("rate form", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openMember(page, "Mina Kim");
  await getButton(page, "Change rate").click();
  await getButton(page, "Save rate").click();
  await capture(page, "team/rate-invalid");
  await getField(page, "New rate").fill("19.25");
  await capture(page, "team/rate");
  await pickDateTime(getButton(page, /^Takes effect on/), "2027-03-01");
  await getButton(page, "Save rate").click();
  await capture(page, "team/rate-backdate");
  await captureBusyState(getButton(page, "Backdate rate"), "team/rate-busy", /\/rates$/);
});

test("settings and history", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openWorkersTab(page);
  await getButton(page, "Workplace history").click();
  await expect(page.getByText(/by Dana Ortiz/).first()).toBeVisible();
  await capture(page, "team/history");
  await getButton(page, "Back").click();
  await getButton(page, "Workplace settings").click();
  await expect(page.getByText(/are fixed/)).toBeVisible();
  await capture(page, "team/settings");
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
  await capture(page, "team/home-new");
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
  await getField(page, "Weekly overtime after").fill("200");
  await getButton(page, "Save changes").click();
  await scrollToText(page, "Enter between 1 and 168 hours.");
  await capture(page, "team/settings-invalid");
  await getField(page, "Weekly overtime after").fill("38");
  await captureBusyState(getButton(page, "Save changes"), "team/settings-busy", /\/settings/);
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
  await capture(page, "team/home-attention");
  await openMember(page, "Maria");
  await capture(page, "team/member-without-rate");
  await getButton(page, "Back").click();
  await capture(page, "team/workers-long-name");
  await openMember(page, "Mina Kim");
  await expect(page.getByText("Upcoming")).toBeVisible();
  await capture(page, "team/member-rates");
  await getButton(page, "Back").click();
  await getButton(page, "Workplace history").click();
  await expect(page.getByText("Settings changed")).toBeVisible();
  await capture(page, "team/history-changes");
});
