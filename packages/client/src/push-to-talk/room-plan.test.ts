import { expect, it } from 'vitest';
import { canAutoplay, planRooms } from './room-plan';

const IDLE_STATE = {
  isInCall: false,
  openId: null,
  transmittingIds: [],
  lastActiveId: null,
  autoplayIds: ['first', 'second'],
  silencedId: null,
  hold: null,
};

it.each([
  ['is in no room while idle', {}, {}],
  ['joins the open room without audio', { openId: 'open' }, { open: 'inactive' }],
  ['plays the earliest speaker', { transmittingIds: ['second', 'first'] }, { second: 'recvonly' }],
  [
    'skips a conversation without autoplay',
    { transmittingIds: ['muted', 'first'] },
    { first: 'recvonly' },
  ],
  [
    'plays the open conversation first',
    { openId: 'open', transmittingIds: ['first', 'open'] },
    { open: 'recvonly' },
  ],
  [
    'stays in the open room while another plays',
    { openId: 'open', transmittingIds: ['first'] },
    { open: 'inactive', first: 'recvonly' },
  ],
  ['stays in the last active room', { lastActiveId: 'first' }, { first: 'recvonly' }],
  [
    'leaves the last active room for a new speaker',
    { lastActiveId: 'first', transmittingIds: ['second'] },
    { second: 'recvonly' },
  ],
  ['leaves the last active room without autoplay', { lastActiveId: 'muted' }, {}],
  [
    'plays nothing while silenced',
    { transmittingIds: ['first', 'second'], silencedId: 'first' },
    {},
  ],
  [
    'leaves every room for a call',
    { isInCall: true, openId: 'open', transmittingIds: ['first'] },
    {},
  ],
  [
    'sends nothing before the lock',
    { hold: { conversationId: 'open', hasSpeakerLock: false } },
    { open: 'inactive' },
  ],
  [
    'plays nothing else during a hold',
    { transmittingIds: ['first'], hold: { conversationId: 'open', hasSpeakerLock: true } },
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
