import { ALEX, createLocalMessage, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { listMenuActions } from './message-actions';

const OWN_MESSAGE = createLocalMessage(TRAIL_CREW, ALEX, 'Hello');

it.each([
  ['an own message', {}, ['reply', 'forward', 'copy', 'edit', 'info', 'delete']],
  ["another's message", { isOwn: false }, ['reply', 'forward', 'copy', 'info']],
  ['a message with a TTL', { ttlSeconds: 30 }, ['copy', 'edit', 'info', 'delete']],
  ['a failed message', { sequence: null, status: 'failed' }, ['retry', 'copy', 'delete']],
  ['a deleted message', { body: null, deletedAt: OWN_MESSAGE.createdAt }, []],
])('lists the actions of %s', (_name, overrides, expected) => {
  expect(listMenuActions({ ...OWN_MESSAGE, ...overrides }, true)).toEqual(expected);
});

it('omits the actions that need the composer when the user cannot send', () => {
  expect(listMenuActions(OWN_MESSAGE, false)).toEqual(['forward', 'copy', 'info', 'delete']);
});
