import { expect, it } from 'vitest';
import { parseServerUrl } from './server-url';

it.each([
  ['chat.example.com', 'https://chat.example.com'],
  [' HTTPS://Chat.Example.com/ ', 'https://chat.example.com'],
  ['localhost:3000', 'https://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['example.com/Messenger//?query#fragment', 'https://example.com/Messenger'],
])('reads "%s" as %s', (input, expected) => {
  expect(parseServerUrl(input)).toBe(expected);
});

it.each(['', 'https://', 'my server', 'ftp://example.com', 'maya@example.com', 'example.com:port'])(
  'refuses "%s"',
  (input) => {
    expect(parseServerUrl(input)).toBeNull();
  },
);
