import { capture, expect, test } from "../support";
import {
  addDocumentType,
  addPages,
  failUpload,
  openDocumentOverview,
  openFilesTab,
} from "../support/documents";
import { getButton, getField } from "../support/forms";
import {
  captureBusyState,
  captureOfflineState,
  defineLoadStateTests,
  LONG_NAME,
} from "../support/states";

test("a worker's files", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("mina"));
  await openFilesTab(page);
  await expect(page.getByText("2 of 4 on file")).toBeVisible();
  await capture(page, "documents/files");

  await getButton(page, /Work permit/).click();
  await expect(page.getByText("Earlier submissions")).toBeVisible();
  await capture(page, "documents/expiring");
  await getButton(page, "Page 1").click();
  await capture(page, "documents/viewer");
  await getButton(page, "Close").click();
  await getButton(page, "Change expiry date").click();
  await capture(page, "documents/change-expiry");
  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: /^Contracts/ }).click();
  await expect(getButton(page, /To sign/)).toBeVisible();
  await capture(page, "documents/files-contracts");
});

test("an upload", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await addDocumentType(admin, { name: "Food handler card", renewalDays: 365 });
  const page = await openApp(await accounts.createWorker(admin), { isCameraDenied: true });
  await openFilesTab(page);
  await getButton(page, /Missing/).click();
  await capture(page, "documents/add-empty");
  await getButton(page, "Add a photo").click();
  await getButton(page, "Take a photo").click();
  await expect(getButton(page, "Take a photo")).toBeHidden();
  await capture(page, "documents/camera-denied");
  await getButton(page, "Close").click();

  await addPages(page, "Front", "Back", "Annex");
  await expect(page.getByText("3 of 5 pages")).toBeVisible();
  await capture(page, "documents/add-pages");
  await failUpload(page, 2);
  await getButton(page, "Upload").click();
  await expect(page.getByText("1 page wasn’t sent")).toBeVisible();
  await capture(page, "documents/add-failed");
  await page.route("**/media", () => {});
  await getButton(page, "Retry").click();
  await capture(page, "documents/add-uploading");
});

test("the workplace's documents", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await openDocumentOverview(page);
  await expect(getButton(page, /Tom Novak.*Resubmit/)).toBeVisible();
  await capture(page, "documents/overview");
  await getButton(page, /^Food handler card/).click();
  await capture(page, "documents/type-members");
  // The list reads the overview's query, so it has no loading or error state of its own.
  await captureOfflineState(page, "documents/type-members-offline");
  await getButton(page, /Mina Kim.*Expired/).click();
  await expect(getButton(page, "Ask to resubmit")).toBeVisible();
  await capture(page, "documents/admin-expired");
  await getButton(page, "Ask to resubmit").click();
  await getButton(page, "Send request").click();
  await capture(page, "documents/resubmission");
  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();
  await getButton(page, /Tom Novak.*Missing/).click();
  await expect(page.getByText("Nothing uploaded yet")).toBeVisible();
  await capture(page, "documents/admin-missing");
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: "By person" }).click();
  await capture(page, "documents/overview-by-person");
  await getButton(page, /Tom Novak/).click();
  await expect(page.getByText("Needs attention")).toBeVisible();
  await capture(page, "documents/member");
  await getButton(page, "Back").click();

  await getButton(page, "Document rules").click();
  await expect(page.getByText("4 required documents")).toBeVisible();
  await capture(page, "documents/rules");
  await getButton(page, /^Food handler card/).click();
  await capture(page, "documents/rule");
});

test("a workplace without rules", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createAdmin());
  await openDocumentOverview(page);
  await expect(getButton(page, "Set up document rules")).toBeVisible();
  await capture(page, "documents/overview-empty");
  await getButton(page, "Set up document rules").click();
  await expect(page.getByText("Suggestions")).toBeVisible();
  await capture(page, "documents/rules-empty");
});

test("a former member's files", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("leo"));
  await openFilesTab(page);
  await expect(getButton(page, /Photo ID/)).toBeVisible();
  await capture(page, "documents/files-former");
});

test("an admin's own files", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signInDemoUser("dana"));
  await getButton(page, /^Your files/).click();
  await expect(page.getByText(/\d of \d on file/)).toBeVisible();
  await capture(page, "documents/files-admin");
});

test("files without rules", async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.createWorker(await accounts.createAdmin()));
  await openFilesTab(page);
  await expect(page.getByText("No documents needed")).toBeVisible();
  await capture(page, "documents/files-empty");
});

test("long text and a busy rule form", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await accounts.createWorker(admin, { displayName: LONG_NAME });
  await addDocumentType(admin, { name: "Certificate of food hygiene and allergen training" });
  const page = await openApp(admin);
  await openDocumentOverview(page);
  await expect(getButton(page, /Maria.*Missing/)).toBeVisible();
  await capture(page, "documents/overview-long-text");

  await getButton(page, "Document rules").click();
  await getButton(page, /^Certificate/).click();
  await getField(page, "Document name").fill("Hygiene certificate");
  await captureBusyState(getButton(page, "Save"), "documents/rule-busy", /\/document-types\//);
});

defineLoadStateTests([
  {
    name: "documents/files",
    userName: "mina",
    urlPattern: /\/document-requirements\?/,
    open: openFilesTab,
  },
  {
    name: "documents/overview",
    userName: "dana",
    urlPattern: /\/document-overview\?/,
    open: openDocumentOverview,
  },
  {
    name: "documents/rules",
    userName: "dana",
    urlPattern: /\/document-types\?/,
    open: (page) =>
      openDocumentOverview(page).then(() => getButton(page, "Document rules").click()),
  },
]);
