import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createDocument, createDocumentType } from "../../src/api/generated/sdk.gen";
import type {
  DocumentTypeInput,
  DocumentTypeResponse,
  UploadResponse,
} from "../../src/api/generated/types.gen";
import type { TestMember } from "./Accounts";
import { choosePhotos, createPhotoFile } from "./actions";
import { getButton } from "./forms";

export async function addDocumentType(
  { client }: TestMember,
  rule: Partial<DocumentTypeInput> = {},
): Promise<DocumentTypeResponse> {
  const body = { name: "Work permit", icon: "permit", ...rule } as const;
  return (await createDocumentType({ client, body })).data;
}

/** Submits one page through the API. `page` only draws the photo. */
export async function submitDocument(
  page: Page,
  { client, token }: TestMember,
  typeId: string,
  expiresAt?: string,
): Promise<void> {
  const response = await page.request.post(`${client.getConfig().baseURL}/media`, {
    headers: { Authorization: `Bearer ${token}` },
    multipart: { file: await createPhotoFile(page) },
  });
  const { key } = (await response.json()) as UploadResponse;
  const body = { idempotencyKey: randomUUID(), typeId, pageKeys: [key], expiresAt };
  await createDocument({ client, body });
}

export async function openFilesTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: /^Files/ }).click();
}

/** Presses the tile on Admin home. */
export async function openDocumentOverview(page: Page): Promise<void> {
  await getButton(page, /^Documents, /).click();
}

/** Adds pages from the gallery on the upload screen. */
export async function addPages(page: Page, ...labels: string[]): Promise<void> {
  const files = await Promise.all(labels.map((label) => createPhotoFile(page, { label })));
  await getButton(page, /^Add a (photo|page)$/).click();
  await choosePhotos(getButton(page, "Choose from your photos"), files);
}

/** Drops the connection of upload number `failingNumber`. Returns a getter of the upload count. */
export async function failUpload(page: Page, failingNumber: number): Promise<() => number> {
  let uploadCount = 0;
  await page.route("**/media", (route) => {
    uploadCount += 1;
    return uploadCount === failingNumber ? route.abort() : route.continue();
  });
  return () => uploadCount;
}
