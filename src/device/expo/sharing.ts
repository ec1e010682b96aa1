import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { RemoteFile, Sharing } from "../interfaces/sharing";
import { hasNativeErrorCode } from "./errors";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** iOS takes page margins in points from this option, and Android from the HTML's `@page` rule. */
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Characters that a path or a file URI would interpret. A name may come from a user. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#]/g;

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** The copy outlives the call, because Android's recipient reads it after the sheet has closed. */
function prepareLocalCopy(fileName: string): File {
  const directory = getCopyDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(RESERVED_CHARACTERS, "-"));
}

function downloadFile({ url, headers, fileName }: RemoteFile): Promise<File> {
  return File.downloadFileAsync(url, prepareLocalCopy(fileName), {
    headers,
    idempotent: true,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
}

export const sharing: Sharing = {
  async shareRemoteFile(remoteFile) {
    const file = await downloadFile(remoteFile);
    await shareAsync(file.uri);
  },

  async printRemotePdf(remoteFile) {
    const file = await downloadFile(remoteFile);
    try {
      await printAsync({ uri: file.uri });
    } catch (error) {
      // iOS rejects when the user closes the preview without printing.
      if (!hasNativeErrorCode(error, "ERR_PRINT_INCOMPLETE")) {
        throw error;
      }
    }
  },

  async shareHtmlAsPdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    const file = prepareLocalCopy(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteLocalCopies() {
    const directory = getCopyDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
