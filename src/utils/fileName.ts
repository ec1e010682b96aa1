/** A code point takes up to 4 bytes, and a whole file name is limited to 255. */
const MAX_CODE_POINTS = 50;

export function shortenForFileName(name: string): string {
  return [...name].slice(0, MAX_CODE_POINTS).join("");
}
