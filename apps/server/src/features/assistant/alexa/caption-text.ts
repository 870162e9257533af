import { messageBodySchema } from '@all-one/protocol';
import { decodeHTML } from 'entities';

/** A cue's text runs from the line after its timings to the next blank line. */
const CUE_PATTERN = /-->.*\n((?:.+\n?)*)/g;
const TAG_PATTERN = /<[^<>]*>/g;

/** Joins the cues of a WebVTT caption. Returns null if the text is empty or cannot be stored. */
export function convertCaptionToText(webVtt: string): string | null {
  const cues = [...webVtt.replace(/\r\n?/g, '\n').matchAll(CUE_PATTERN)];
  const markup = cues.map(([, cueText]) => cueText).join(' ');
  const text = decodeHTML(markup.replace(TAG_PATTERN, '')).replace(/\s+/g, ' ').trim();
  return messageBodySchema.safeParse(text).data || null;
}
