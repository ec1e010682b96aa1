/** Expo's native modules reject with errors that carry a `code` such as "ERR_PRINT_INCOMPLETE". */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === "object" && error !== null && "code" in error && error.code === code;
}
