import { normalizeSearchText, splitSearchTerms } from '@all-one/client';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Lengths in graphemes. The context is short enough to leave the match visible on a narrow phone.
const LEADING_CONTEXT_LENGTH = 14;
const SNIPPET_LENGTH = 120;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the part of `text` from shortly before the first match of `query`, split at matches. */
export function createSnippet(text: string, query: string): TextSegment[] {
  const graphemes = markGraphemes(text, query);
  const startIndex = findSnippetStart(graphemes);
  const segments = mergeSegments(graphemes.slice(startIndex, startIndex + SNIPPET_LENGTH));
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...segments] : segments;
}

/** Normalizing can change a length ("ß" becomes "ss"), so offsets are mapped for each grapheme. */
function markGraphemes(text: string, query: string): TextSegment[] {
  const terms = splitSearchTerms(query);
  const searchText = normalizeSearchText(text);
  let endOffset = 0;
  return Array.from(splitGraphemes(text), (grapheme) => {
    const startOffset = endOffset;
    endOffset += normalizeSearchText(grapheme).length;
    // Any occurrence of a term within this margin around the grapheme overlaps it.
    const isMatch = terms.some((term) => {
      const margin = term.length - 1;
      return searchText.substring(startOffset - margin, endOffset + margin).includes(term);
    });
    return { text: grapheme, isMatch };
  });
}

function findSnippetStart(graphemes: TextSegment[]): number {
  const matchIndex = graphemes.findIndex((grapheme) => grapheme.isMatch);
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextIndex <= 0) return 0;
  const context = graphemes.slice(contextIndex, matchIndex);
  return contextIndex + context.findIndex((grapheme) => grapheme.text === ' ') + 1;
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === segment.isMatch) lastSegment.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}
