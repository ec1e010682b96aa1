import type { HtmlDocument, RemoteFile, Sharing } from "../../src/device";
import { fetchBlob } from "./fetchBlob";
import { showPreviewNotice } from "./previewNotice";

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Sharing or printing a file downloads it. */
export class FakeSharing implements Sharing {
  async shareRemoteFile({ url, headers, fileName }: RemoteFile): Promise<void> {
    saveBlob(await fetchBlob(url, headers), fileName);
  }

  printRemotePdf(file: RemoteFile): Promise<void> {
    return this.shareRemoteFile(file);
  }

  /** A page cannot render a PDF, so this downloads the HTML. */
  async shareHtmlAsPdf({ html, fileName }: HtmlDocument): Promise<void> {
    saveBlob(new Blob([html], { type: "text/html" }), `${fileName}.html`);
  }

  async shareText(text: string): Promise<void> {
    showPreviewNotice(`A phone shares: ${text}`);
  }

  async deleteLocalCopies(): Promise<void> {
    // Downloads belong to the browser, which lets no page delete them.
  }
}
