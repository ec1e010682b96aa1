export interface TextSegment {
  text: string;
  /** Set for a link. It is always http or https, so a message cannot open another app. */
  url?: string;
}

const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’”…]";

/** Drops the sentence's punctuation. A closing parenthesis stays if the link opened it. */
function trimLink(candidate: string): string {
  let surplusCount = candidate.split(")").length - candidate.split("(").length;
  let end = candidate.length;
  for (; end > 0; end -= 1) {
    const character = candidate.charAt(end - 1);
    if (character === ")" && surplusCount > 0) surplusCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
  }
  return candidate.slice(0, end);
}

export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    segments.push(
      { text: text.slice(offset, match.index) },
      { text: link, url: /^www\./i.test(link) ? `https://${link}` : link },
    );
    offset = match.index + link.length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== "");
}
