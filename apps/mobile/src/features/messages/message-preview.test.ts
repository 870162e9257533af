import {
  ALEX,
  createLocalMessage,
  JONAS,
  MAYA,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../conversations/conversation.fixtures';
import { getMessagePreview } from './message-preview';

function getPreview(overrides) {
  return getMessagePreview(
    createLocalMessage(TRAIL_CREW, MAYA, null, overrides),
    TRAIL_CREW,
    ALEX.id,
  );
}

it.each([
  [{ body: 'Two\n\nlines' }, 'Two lines'],
  [{ kind: 'image' }, 'Photo'],
  [{ kind: 'image', body: 'The cabin' }, 'The cabin'],
  [{ deletedAt: '2026-06-12T09:00:00Z' }, 'Message deleted'],
  [{ kind: 'system', deletedAt: '2026-06-12T09:00:00Z' }, ''],
])('previews %j as "%s"', (overrides, expected) => {
  expect(getPreview(overrides)).toBe(expected);
});

it.each([
  ['Maya Lind added you', { type: 'members_added', userIds: [ALEX.id] }],
  [
    'Maya Lind added you, Omar Haddad and Priya Rao',
    { type: 'members_added', userIds: [ALEX.id, OMAR.id, PRIYA.id] },
  ],
  [
    'Maya Lind added you, Omar Haddad and 2 others',
    { type: 'members_added', userIds: [ALEX.id, OMAR.id, PRIYA.id, JONAS.id] },
  ],
  ['You are now the owner', { type: 'owner_changed', userId: ALEX.id }],
  ['Maya Lind set messages to disappear after 1 hour', { type: 'ttl_changed', ttlSeconds: 3600 }],
  ['Maya Lind turned off disappearing messages', { type: 'ttl_changed', ttlSeconds: null }],
])('previews a system message as "%s"', (expected, systemEvent) => {
  expect(getPreview({ kind: 'system', systemEvent })).toBe(expected);
});
