/** HTML that is safe to embed. Only the `html` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

type Content = string | Markup | Markup[];

function serialize(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serialize).join("");
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + serialize(contents[index] ?? "")).join(""));
}
