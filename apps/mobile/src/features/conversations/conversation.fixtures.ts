import type { ConversationSummary, LocalMessage } from '@all-one/client';
import {
  MINUTE_MS,
  type Contact,
  type Conversation,
  type Member,
  type Message,
  type Profile,
} from '@all-one/protocol';
import { STORY_TIME_MS } from '../../ui/story';

// Each id selects the avatar gradient that the design gives that person or group.
/** The signed-in user, with the id of the component tests' `TEST_USER`. */
export const ALEX = createProfile(1, 'Alex Novak');
export const MAYA = createProfile(15, 'Maya Lind', 'Coffee first');
export const JONAS = createProfile(22, 'Jonas Okafor', 'Out on the bike');
export const PRIYA = createProfile(32, 'Priya Rao');
export const SAM = createProfile(43, 'Sam Weber');
export const OMAR = createProfile(55, 'Omar Haddad', 'Ask me about mountains');
export const ELENA = createProfile(63, 'Elena Rossi');
export const LONG_NAME_PROFILE = createProfile(72, 'Maximiliana Featherstonehaugh-Montgomery');

export const TRAIL_CREW = createGroup(13, 'Trail crew', [ALEX, MAYA, JONAS, OMAR, PRIYA]);
export const FAMILY = createGroup(24, 'Family', [ALEX, ELENA, SAM]);
export const BOOK_CLUB = createGroup(32, 'Book club', [ELENA, ALEX, PRIYA, SAM]);

export const CONTACTS: Contact[] = [
  { ...ELENA, phoneNumber: '73019254' },
  ...[JONAS, MAYA, OMAR, PRIYA].map(createContact),
  { ...SAM, phoneNumber: '26480115' },
];

function createUuid(prefix: string, index: number): string {
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns the timestamp `minuteCount` minutes before the stories' current time. */
export function getPastTimestamp(minuteCount: number): string {
  return new Date(STORY_TIME_MS - minuteCount * MINUTE_MS).toISOString();
}

export function createProfile(index: number, displayName: string, bio = ''): Profile {
  return { id: createUuid('0a1e0000', index), displayName, bio, avatarId: null, isDeleted: false };
}

export function createContact(profile: Profile): Contact {
  return { ...profile, phoneNumber: null };
}

export function createMember(profile: Profile, overrides: Partial<Member> = {}): Member {
  return { ...profile, role: 'member', joinedSequence: 0, lastReadSequence: 0, ...overrides };
}

/** The conversation between ALEX and `peer`. */
export function createDirectConversation(
  peer: Profile,
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: `d${peer.id.slice(1)}`,
    type: 'direct',
    title: null,
    photoId: null,
    defaultTtlSeconds: null,
    revision: 1,
    createdAt: '2026-05-01T12:00:00.000Z',
    members: [createMember(ALEX), createMember(peer)],
    formerMembers: [],
    inviterId: peer.id,
    isAccepted: true,
    isMuted: false,
    isPinned: false,
    historyStartSequence: 0,
    ...overrides,
  };
}

export function createGroup(
  index: number,
  title: string,
  [owner, ...otherProfiles]: [Profile, ...Profile[]],
): Conversation {
  return createDirectConversation(owner, {
    id: createUuid('c0000000', index),
    type: 'group',
    title,
    members: [
      createMember(owner, { role: 'owner' }),
      ...otherProfiles.map((profile) => createMember(profile)),
    ],
  });
}

/** A text message as the server sends it. Its id follows from the conversation and `sequence`. */
export function createMessage(
  conversation: Conversation,
  sender: Profile,
  body: string | null,
  { sequence = 1, ...overrides }: Partial<Message> = {},
): Message {
  return {
    id: createUuid(`${conversation.id.slice(0, 4)}${conversation.id.slice(-4)}`, sequence),
    conversationId: conversation.id,
    senderId: sender.id,
    sequence,
    revision: sequence,
    kind: 'text',
    body,
    attachment: null,
    systemEvent: null,
    replyToId: null,
    isForwarded: false,
    reactions: [],
    ttlSeconds: null,
    createdAt: getPastTimestamp(0),
    expiresAt: null,
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

/** A text message as ALEX's device shows it. */
export function createLocalMessage(
  conversation: Conversation,
  sender: Profile,
  body: string | null,
  overrides: Partial<LocalMessage> = {},
): LocalMessage {
  return {
    ...createMessage(conversation, sender, body, { sequence: overrides.sequence ?? 1 }),
    isOwn: sender.id === ALEX.id,
    image: null,
    voice: null,
    status: 'sent',
    failureCode: null,
    ...overrides,
  };
}

export function createSummary(
  conversation: Conversation,
  overrides: Partial<ConversationSummary> = {},
): ConversationSummary {
  return {
    conversation,
    lastMessage: null,
    lastActivityAt: overrides.lastMessage?.createdAt ?? conversation.createdAt,
    lastSequence: overrides.lastMessage?.sequence ?? 0,
    unreadCount: 0,
    draft: '',
    ...overrides,
  };
}
