import { array, assert, nat, property } from 'fast-check';
import { expect, it, vi } from 'vitest';
import { MAX_HEAD_BYTES } from '../sip/message';
import { StreamFramer } from './stream-framer';

const MESSAGES = [
  'OPTIONS sip:a SIP/2.0\r\nContent-Length: 0\r\n\r\n',
  'INFO sip:a SIP/2.0\r\nl: 8\r\n\r\né\r\n\r\né',
  'BYE sip:a SIP/2.0\r\nTo: <sip:a>\r\n\r\n',
];

function createFramer() {
  const messages: string[] = [];
  const onPing = vi.fn();
  const framer = new StreamFramer({ onMessage: (data) => messages.push(data.toString()), onPing });
  return { framer, messages, onPing };
}

it('finds the same messages however the stream is split', () => {
  const stream = Buffer.from(MESSAGES.join('\r\n'));
  const hasSameMessages = property(array(nat(stream.length)), (offsets) => {
    const { framer, messages } = createFramer();

    [0, ...offsets]
      .sort((first, second) => first - second)
      .forEach((offset, index, all) => framer.addData(stream.subarray(offset, all[index + 1])));

    expect(messages).toEqual(MESSAGES);
  });
  assert(hasSameMessages, { seed: 1 });
});

it.each([
  ['a ping', '\r\n\r\n', 1],
  ['no ping for a pong', '\r\n', 0],
])('reports %s', (_description, text, expectedCount) => {
  const { framer, onPing } = createFramer();

  framer.addData(Buffer.from(text));

  expect(onPing).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  ['a head that does not end', 'a'.repeat(MAX_HEAD_BYTES + 1)],
  ['a huge Content-Length', 'INVITE sip:a SIP/2.0\r\nContent-Length: 1000000\r\n\r\n'],
])('refuses %s without waiting for the rest', (_description, text) => {
  expect(createFramer().framer.addData(Buffer.from(text))).toBe(false);
});
