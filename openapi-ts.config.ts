import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/api/generated",
  // Operations with one of these query parameters also get infinite-query options.
  parser: { pagination: { keywords: ["cursor", "before"] } },
  plugins: [
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    "@hey-api/typescript",
    "@hey-api/sdk",
    // Tags in the keys let one call invalidate all queries of a server feature.
    { name: "@tanstack/react-query", queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
  ],
});
