import type { HtmlDocument, RemoteFile, Sharing } from "../../src/device";

export class FakeSharing implements Sharing {
  readonly sharedFiles: RemoteFile[] = [];
  readonly printedFiles: RemoteFile[] = [];
  readonly sharedDocuments: HtmlDocument[] = [];
  readonly sharedTexts: string[] = [];
  hasLocalCopies = false;
  /** While set, every call that makes a file rejects with it. */
  error: Error | null = null;

  async shareRemoteFile(file: RemoteFile): Promise<void> {
    this.createLocalCopy();
    this.sharedFiles.push(file);
  }

  async printRemotePdf(file: RemoteFile): Promise<void> {
    this.createLocalCopy();
    this.printedFiles.push(file);
  }

  async shareHtmlAsPdf(document: HtmlDocument): Promise<void> {
    this.createLocalCopy();
    this.sharedDocuments.push(document);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async deleteLocalCopies(): Promise<void> {
    this.hasLocalCopies = false;
  }

  private createLocalCopy(): void {
    if (this.error) {
      throw this.error;
    }
    this.hasLocalCopies = true;
  }
}
