/** Validates the EXPO_PUBLIC_API_URL setting and removes any trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/[^\s/]+\/?$/.test(value)) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be set at build time to the server's origin, " +
        `such as https://api.example.com (received ${JSON.stringify(value)})`,
    );
  }
  return value.replace(/\/$/, "");
}
