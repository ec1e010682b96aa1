import { choosePhotos, expect, pickDateTime, tapNotification, test } from "./support";
import {
  addDocumentType,
  addPages,
  failUpload,
  openDocumentOverview,
  openFilesTab,
  submitDocument,
} from "./support/documents";
import { getButton, getField } from "./support/forms";

test("acceptance 8: the daily job sends one renewal reminder", async ({
  accounts,
  openApp,
  server,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const type = await addDocumentType(admin, { reminderLeadDays: 14 });
  const page = await openApp(worker);
  await submitDocument(page, worker, type.id, "2027-04-07");

  await server.runDailyJob();
  await server.runDailyJob();

  await expect.poll(() => server.listPushes(worker.id)).toHaveLength(1);
  await expect(getButton(page, /^Documents, 1 expiring/)).toBeVisible();
  await openFilesTab(page);
  await expect(getButton(page, /Work permit.*Expires in 14 days.*Expiring/)).toBeVisible();
  const [push] = await server.listPushes(worker.id);
  await tapNotification(page, push.data);
  await expect(page.getByText("This expires in 14 days, on Apr 7, 2027.")).toBeVisible();
});

test("Retry resends only the page that failed", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await addDocumentType(admin);
  const page = await openApp(await accounts.createWorker(admin));
  const getUploadCount = await failUpload(page, 2);
  await openFilesTab(page);
  await getButton(page, /Work permit.*Missing/).click();
  await addPages(page, "Front", "Back", "Annex");
  await getButton(page, "Upload").click();
  await expect(page.getByText("1 page wasn’t sent")).toBeVisible();

  await getButton(page, "Retry").click();

  await expect(getButton(page, /Work permit.*3 pages · no expiry.*Submitted/)).toBeVisible();
  expect(getUploadCount()).toBe(4);
});

test("a renewal survives a restart and moves the old upload to the history", async ({
  accounts,
  openApp,
}) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin);
  const type = await addDocumentType(admin);
  const page = await openApp(worker);
  await submitDocument(page, worker, type.id, "2027-03-01");
  await openFilesTab(page);
  await getButton(page, /Work permit.*Expired/).click();
  await getButton(page, "Add a new one").click();
  await addPages(page, "Front");
  await pickDateTime(getButton(page, "Expiry date (optional)"), "2028-03-01");
  await expect(getButton(page, /Mar 1, 2028/)).toBeVisible();

  await page.reload();
  await openFilesTab(page);
  await getButton(page, /1 page not uploaded yet/).click();
  await getButton(page, "Finish uploading").click();
  await getButton(page, "Upload").click();

  await expect(getButton(page, /^Uploaded.*valid until Mar 1, 2027/)).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, /Valid until Mar 1, 2028.*Submitted/)).toBeVisible();
});

test("a denied camera falls back to the gallery", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  await addDocumentType(admin);
  const page = await openApp(await accounts.createWorker(admin), { isCameraDenied: true });
  await openFilesTab(page);
  await getButton(page, /Work permit.*Missing/).click();
  await getButton(page, "Add a photo").click();

  await getButton(page, "Take a photo").click();

  await expect(page.getByText("Open settings")).toBeVisible();
  await expect(getButton(page, "Take a photo")).toBeHidden();
  await choosePhotos(getButton(page, "Choose from your photos"));
  await expect(page.getByText("1 of 5 pages")).toBeVisible();
});

test("a new rule appears on the worker's phone", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const workerPage = await openApp(await accounts.createWorker(admin));
  await openFilesTab(workerPage);
  await expect(workerPage.getByText("No documents needed")).toBeVisible();
  const adminPage = await openApp(admin);

  await openDocumentOverview(adminPage);
  await getButton(adminPage, "Set up document rules").click();
  await getButton(adminPage, /^Food handler card/).click();
  await getButton(adminPage, "Save").click();

  await expect(adminPage.getByText("1 required document")).toBeVisible();
  await expect(getButton(workerPage, /Food handler card.*Missing/)).toBeVisible();
});

test("the worker sees an admin's resubmission request", async ({ accounts, openApp }) => {
  const admin = await accounts.createAdmin();
  const worker = await accounts.createWorker(admin, { displayName: "Mina Kim" });
  const type = await addDocumentType(admin);
  const adminPage = await openApp(admin);
  await submitDocument(adminPage, worker, type.id, "2027-04-01");

  await openDocumentOverview(adminPage);
  await getButton(adminPage, /Mina Kim.*Expiring/).click();
  await getButton(adminPage, "Ask to resubmit").click();
  await getField(adminPage, "What’s wrong with it?").fill("The date is cut off.");
  await getButton(adminPage, "Send request").click();
  await expect(getButton(adminPage, "Cancel the request")).toBeVisible();

  const workerPage = await openApp(worker);
  await openFilesTab(workerPage);
  await getButton(workerPage, /Work permit.*Resubmit/).click();
  await expect(workerPage.getByText("The date is cut off.")).toBeVisible();
});
