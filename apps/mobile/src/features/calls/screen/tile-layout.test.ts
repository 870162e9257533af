import { getTileLayout, getTileMetrics } from './tile-layout';

function createParticipants(status, count) {
  return Array.from({ length: count }, (_, index) => ({ userId: `${status}-${index}`, status }));
}

it.each([
  [2, [1, 1]],
  [3, [2, 1]],
  [8, [2, 2, 2, 2]],
])('arranges %i participants in rows of %j', (count, expectedLengths) => {
  const { rows } = getTileLayout(createParticipants('silent', count));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});

it('hides those who are being rung before anyone who has joined', () => {
  const joined = createParticipants('silent', 7);
  const invitees = createParticipants('ringing', 20);

  const { rows, hiddenCount } = getTileLayout([...invitees, ...joined]);

  expect(rows.flat()).toEqual([invitees[0], ...joined]);
  expect(hiddenCount).toBe(19);
});

it.each([
  [260, 1, { avatarSize: 88, hasStatusLine: true }],
  [127, 1, { avatarSize: 47, hasStatusLine: true }],
  [127, 1.3, { avatarSize: 44, hasStatusLine: false }],
  [72, 1.3, { avatarSize: 26, hasStatusLine: false }],
])('fits tileHeight=%d at fontScale=%d with %j', (tileHeight, fontScale, expected) => {
  expect(getTileMetrics(tileHeight, fontScale)).toEqual(expected);
});
