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

/** Hangul, Han and kana, and the letters that only Vietnamese uses. */
const FAMILY_NAME_FIRST_LETTERS = /[\uac00-\ud7a3\u4e00-\u9fff\u3041-\u30ff\u1ea0-\u1ef9ơư]/i;

/** The given name, or the whole name when its script puts the family name first. */
export function getGreetingName(name: string): string {
  if (FAMILY_NAME_FIRST_LETTERS.test(name)) return name;
  return name.split(/\s+/)[0] ?? name;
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
