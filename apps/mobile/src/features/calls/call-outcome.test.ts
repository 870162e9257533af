import { formatOutcome, getEntryOutcome, getEventOutcome } from './call-outcome';
import { createCall, createOwnParticipation } from './call.fixtures';

it.each([
  ['completed', 7, true, 'Outgoing call · 7 s'],
  ['completed', 727, false, 'Incoming call · 12 min'],
  ['completed', 3727, false, 'Incoming call · 1 h 2 min'],
  ['missed', null, true, 'Outgoing call · No answer'],
  ['busy', null, true, 'Outgoing call · Busy'],
  ['failed', 10, false, "Incoming call · Couldn't connect"],
  ['cancelled', null, false, 'Missed call'],
  ['declined', null, false, 'Declined call'],
])(
  'describes endReason=%s durationSeconds=%s isOutgoing=%s as "%s"',
  (endReason, durationSeconds, isOutgoing, expected) => {
    expect(formatOutcome(getEventOutcome({ endReason, durationSeconds }, { isOutgoing }))).toBe(
      expected,
    );
  },
);

it("describes another member's answered call in a group as a group call", () => {
  const event = { endReason: 'completed', durationSeconds: 727 };

  const outcome = getEventOutcome(event, { isOutgoing: false, isGroup: true });

  expect(formatOutcome(outcome)).toBe('Group call · 12 min');
});

it('lists a group call that the user declined without the duration of those who talked', () => {
  const call = createCall({
    endReason: 'completed',
    ownParticipation: createOwnParticipation('declined'),
  });

  expect(formatOutcome(getEntryOutcome({ call, direction: 'incoming' }))).toBe('Declined call');
});
