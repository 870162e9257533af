import { expect, it } from 'vitest';
import { DtmfEventDecoder, findInfoKey } from './dtmf';

const STAR_EVENT = Buffer.from([10, 0, 0, 160]);

it.each([
  ['the packets of one press', [100, 100, 100], ['*']],
  ['two presses', [100, 100, 2000], ['*', '*']],
  ['the segments of a long press', [100, 100 + 0xffff], ['*']],
])('decodes %s', (_description, timestamps, expected) => {
  const decoder = new DtmfEventDecoder();

  const keys = timestamps.flatMap(
    (timestamp) => decoder.findNewKey({ timestamp, payload: STAR_EVENT }) ?? [],
  );

  expect(keys).toEqual(expected);
});

it.each([
  ['application/dtmf-relay', 'Signal=*\r\nDuration=160', '*'],
  ['application/dtmf-relay', 'Duration=80\r\nSignal= 10\r\n', '*'],
  ['Application/DTMF', '0', '0'],
  ['text/plain', '*', undefined],
])('finds the key of an INFO with %s and %j', (contentType, body, expected) => {
  expect(findInfoKey({ headers: { 'content-type': contentType }, body })).toBe(expected);
});
