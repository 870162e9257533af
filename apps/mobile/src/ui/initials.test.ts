import { getInitials } from './initials';

it.each([
  ['Maya Lind', 'ML'],
  ['  trail   crew ', 'TC'],
  ['Family', 'F'],
  ['Ana de la Cruz', 'AC'],
  ['Sam 🎸', 'S'],
  ['e\u0301mile', 'E\u0301'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('keeps a joined family emoji whole', () => {
  expect(getInitials('👨‍👩‍👧‍👦 The Linds')).toBe('👨‍👩‍👧‍👦');
});
