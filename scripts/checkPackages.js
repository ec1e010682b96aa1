// Plain JavaScript with no imports, since it runs when no package is installed.
try {
  require.resolve("expo");
  require.resolve("tsx");
} catch {
  console.error("The app's packages are not installed. Run: npm ci");
  process.exit(1);
}
