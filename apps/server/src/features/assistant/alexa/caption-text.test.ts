import { expect, it } from 'vitest';
import { convertCaptionToText } from './caption-text';

const TIMINGS = '00:00.000 --> 00:01.000';

it.each([
  ['numbered cues', `1\n${TIMINGS}\nIt's 14\n\n2\n${TIMINGS}\ndegrees.`, "It's 14 degrees."],
  ['a cue of two lines with CRLF', `${TIMINGS}\r\nOne\r\ntwo\r\n`, 'One two'],
  ['times with hours and settings', '00:00:00.000 --> 00:00:01.000 line:0\nHello', 'Hello'],
  ['markup and entities', `${TIMINGS}\n<b>Q&amp;A</b> &lt;3`, 'Q&A <3'],
  ['a comment', `NOTE internal\n\n${TIMINGS}\nHello`, 'Hello'],
  ['no cue', '', null],
  ['text that PostgreSQL cannot store', `${TIMINGS}\nA\0B`, null],
])('converts %s', (_name, cues, expected) => {
  expect(convertCaptionToText(`WEBVTT\n\n${cues}`)).toBe(expected);
});
