export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
}

export interface HtmlDocument {
  html: string;
  /** The name that the recipient sees, ending in ".pdf". */
  fileName: string;
}

/**
 * Printing and the share sheet. A download rejects on a network failure or a status other than
 * 2xx. Dismissing a system sheet is not an error.
 */
export interface Sharing {
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Opens the system's print preview, which also serves as the PDF viewer. */
  printRemotePdf(file: RemoteFile): Promise<void>;
  shareHtmlAsPdf(document: HtmlDocument): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the local copies that sharing and printing made. */
  deleteLocalCopies(): Promise<void>;
}
