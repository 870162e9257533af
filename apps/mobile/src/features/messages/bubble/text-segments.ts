import { find } from 'linkifyjs';

const SAFE_URL_PATTERN = /^(https?|mailto):/i;

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Splits `text` at web and email addresses. An address with any other scheme stays plain text. */
export function splitTextAtLinks(text: string): TextSegment[] {
  const links = find(text, { defaultProtocol: 'https' }).filter(({ href }) =>
    SAFE_URL_PATTERN.test(href),
  );
  const segments = links.flatMap((link, index) => [
    { text: text.slice(links[index - 1]?.end ?? 0, link.start), url: null },
    { text: link.value, url: link.href },
  ]);
  const remainder = { text: text.slice(links.at(-1)?.end ?? 0), url: null };
  return [...segments, remainder].filter((segment) => segment.text !== '');
}
