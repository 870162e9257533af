import { expect, it } from 'vitest';
import { canAutoplay, planRooms } from './room-plan';

const IDLE_STATE = {
  isInCall: false,
  openId: null,
  talkingIds: [],
  recentId: null,
  autoplayIds: ['first', 'second'],
  silencedId: null,
  hold: null,
};

it.each([
  ['is in no room while idle', {}, {}],
  ['joins the open room without audio', { openId: 'open' }, { open: 'inactive' }],
  ['plays the earliest speaker', { talkingIds: ['second', 'first'] }, { second: 'recvonly' }],
  [
    'skips a conversation without autoplay',
    { talkingIds: ['muted', 'first'] },
    { first: 'recvonly' },
  ],
  [
    'plays the open conversation first',
    { openId: 'open', talkingIds: ['first', 'open'] },
    { open: 'recvonly' },
  ],
  [
    'stays in the open room while another plays',
    { openId: 'open', talkingIds: ['first'] },
    { open: 'inactive', first: 'recvonly' },
  ],
  ['lingers after a transmission', { recentId: 'first' }, { first: 'recvonly' }],
  [
    'stops lingering for a new speaker',
    { recentId: 'first', talkingIds: ['second'] },
    { second: 'recvonly' },
  ],
  ['does not linger without autoplay', { recentId: 'muted' }, {}],
  ['plays nothing while silenced', { talkingIds: ['first', 'second'], silencedId: 'first' }, {}],
  ['leaves every room for a call', { isInCall: true, openId: 'open', talkingIds: ['first'] }, {}],
  [
    'sends nothing before the lock',
    { hold: { conversationId: 'open', hasSpeakerLock: false } },
    { open: 'inactive' },
  ],
  [
    'plays nothing else during a hold',
    { talkingIds: ['first'], hold: { conversationId: 'open', hasSpeakerLock: true } },
    { open: 'sendrecv' },
  ],
])('%s', (_title, state, expectedDirections) => {
  const { directions } = planRooms({ ...IDLE_STATE, ...state });

  expect(Object.fromEntries(directions)).toEqual(expectedDirections);
});

it.each([
  [{}, true],
  [{ isAccepted: false }, false],
  [{ isMuted: true }, false],
  [{ isForeground: false }, false],
  [{ isForeground: false, hasBackgroundListening: true }, true],
  [{ isForeground: false, hasBackgroundListening: true, isMuted: true }, false],
])('decides autoplay for %j as %s', (conditions, expected) => {
  const defaults = {
    isAccepted: true,
    isMuted: false,
    isForeground: true,
    hasBackgroundListening: false,
  };

  expect(canAutoplay({ ...defaults, ...conditions })).toBe(expected);
});
