const NOTICE_DURATION_MS = 4000;

/** Says what the system would show on a phone. Styled in public/index.html. */
export function showPreviewNotice(text: string): void {
  const notice = document.createElement("div");
  notice.className = "preview-notice";
  notice.role = "status";
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
