import { expect, it } from 'vitest';
import { getCallTransition } from './call-transition';

function createParticipants(states) {
  return states.map((state, index) => ({ userId: String(index), state }));
}

it.each([
  ['ringing', ['joined', 'ringing']],
  ['ringing', ['joined', 'declined', 'ringing']],
  ['live', ['joined', 'joined', 'left']],
  ['live', ['joined', 'left', 'ringing']],
])('keeps a %s call whose participants are %j', (state, participantStates) => {
  expect(getCallTransition(state, createParticipants(participantStates))).toBeNull();
});

it('makes a call live when a second participant joins', () => {
  const participants = createParticipants(['joined', 'joined', 'ringing']);

  expect(getCallTransition('ringing', participants)).toEqual({ state: 'live' });
});

it.each([
  ['live', ['joined', 'left'], 'completed'],
  ['live', ['left', 'left', 'ringing'], 'completed'],
  ['ringing', ['left', 'ringing'], 'cancelled'],
  ['ringing', ['joined'], 'missed'],
  ['ringing', ['joined', 'missed', 'declined', 'busy'], 'missed'],
  ['ringing', ['joined', 'declined', 'busy'], 'declined'],
  ['ringing', ['joined', 'busy', 'busy'], 'busy'],
])('ends a %s call whose participants are %j as %s', (state, participantStates, endReason) => {
  const actual = getCallTransition(state, createParticipants(participantStates));

  expect(actual).toEqual({ state: 'ended', endReason });
});
