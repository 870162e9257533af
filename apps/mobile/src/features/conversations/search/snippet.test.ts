import { createSnippet } from './snippet';

function formatSnippet(text, query) {
  return createSnippet(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['ignores case and accents', 'Le CAFÉ noir', 'cafe', 'Le [CAFÉ] noir'],
  ['keeps a combining accent with its letter', 'cafe\u0301s', 'café', '[cafe\u0301]s'],
  ['maps offsets after a letter that expands', 'Straße 12', '12', 'Straße [12]'],
  ['marks every term', 'gate at the gate', 'the gate', '[gate] at [the] [gate]'],
  ['treats punctuation as text', 'is it (a+b)*?', '(a+b)*', 'is it [(a+b)*]?'],
  ['keeps a joined emoji whole', 'Us 👨‍👩‍👧', '👩', 'Us [👨‍👩‍👧]'],
  [
    'starts at a word before a late match',
    'We can all stop at the summit hut',
    'hut',
    '…the summit [hut]',
  ],
  ['cuts text that has no spaces', `${'山'.repeat(20)}川`, '川', `…${'山'.repeat(14)}[川]`],
  ['leaves text without a match unchanged', 'Disappearing message', 'gate', 'Disappearing message'],
])('%s', (_title, text, query, expected) => {
  expect(formatSnippet(text, query)).toBe(expected);
});
