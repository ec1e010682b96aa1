import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT, spawnExpo, waitForSuccess } from "../../scripts/processes";
import { PREVIEW_DIRECTORY } from "./preview";

const INPUT_DIRECTORIES = ["src", "dev", "assets"];
const INPUT_FILES = ["package-lock.json", "babel.config.js"];
const IGNORED_INPUTS = /^dev[\\/](dist|\.expo|node_modules)[\\/]|\.test\.tsx?$/;
const HASH_PATH = path.join(PREVIEW_DIRECTORY, "inputs.sha256");

function listFiles(directory: string): string[] {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { withFileTypes: true }).flatMap(
    (entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    },
  );
}

function hashInputs(): string {
  const hash = createHash("sha256");
  for (const filePath of [...INPUT_FILES, ...INPUT_DIRECTORIES.flatMap(listFiles)]) {
    if (!IGNORED_INPUTS.test(filePath)) {
      hash.update(filePath).update(readFileSync(path.join(REPOSITORY_ROOT, filePath)));
    }
  }
  return hash.digest("hex");
}

/** Playwright's global setup: exports the dev entry for the web, unless no input has changed. */
export default async function exportPreview(): Promise<void> {
  const inputHash = hashInputs();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, "utf8") === inputHash) {
    return;
  }
  // Not minified: it is faster, and stack traces keep their function names.
  await waitForSuccess(spawnExpo(["export", "--platform", "web", "--no-minify"], {}));
  writeFileSync(HASH_PATH, inputHash);
}
