/** Returns a random option, other than `previous` when there is another. */
export function pickRandomOption<Option extends { id: string }>(
  options: readonly Option[],
  previous: Option | undefined,
): Option | undefined {
  const candidates = options.length > 1 ? options.filter(({ id }) => id !== previous?.id) : options;
  return candidates[Math.floor(Math.random() * candidates.length)];
}
