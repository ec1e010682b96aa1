/** The length that the server validates: code points of the trimmed text in NFC. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim().normalize("NFC")).length;
}

/** The first characters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.trim().normalize("NFC").split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ""]
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}

function normalizeForSearch(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
