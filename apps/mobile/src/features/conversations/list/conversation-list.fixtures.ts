import type { ConversationSummary, LocalMessage } from '@all-one/client';
import { ASSISTANT_PROFILE, type Conversation, type Profile } from '@all-one/protocol';
import { ignoreEvent } from '../../../ui/story';
import { ASSISTANT_CONVERSATION } from '../../assistant/assistant.fixtures';
import { createVoice } from '../../voice-messages/voice.fixtures';
import {
  ALEX,
  BOOK_CLUB,
  createDirectConversation,
  createGroup,
  createLocalMessage,
  createProfile,
  createSummary,
  ELENA,
  FAMILY,
  getPastTimestamp,
  JONAS,
  LONG_NAME_PROFILE,
  MAYA,
  OMAR,
  PRIYA,
  SAM,
  TRAIL_CREW,
} from '../conversation.fixtures';
import { PREVIEW_OPTIONS } from '../preview/preview.fixtures';
import type { ConversationListViewProps } from './ConversationListView';

const MINUTES_PER_DAY = 24 * 60;
const IMAGE = { attachmentId: null, width: 400, height: 300, thumbhash: null };
const NOA = createProfile(71, 'נועה לוי');
const TOMAS = createProfile(73, 'Tomas Berg');
const LONG_TITLE_GROUP = createGroup(74, 'Linden Street neighbours and allotment society', [
  LONG_NAME_PROFILE,
  ALEX,
]);

interface RowOptions extends Partial<LocalMessage> {
  ageMinutes: number;
  unreadCount?: number;
  draft?: string;
}

function createRow(
  conversation: Conversation,
  sender: Profile,
  body: string | null,
  { ageMinutes, unreadCount = 0, draft = '', ...messageFields }: RowOptions,
): ConversationSummary {
  const fields = { createdAt: getPastTimestamp(ageMinutes), ...messageFields };
  const lastMessage = createLocalMessage(conversation, sender, body, fields);
  return createSummary(conversation, { lastMessage, unreadCount, draft });
}

const TYPICAL_SUMMARIES = [
  createRow(ASSISTANT_CONVERSATION, ASSISTANT_PROFILE, "It's 14 degrees and sunny.", {
    ageMinutes: 99,
    kind: 'voice',
    voice: createVoice(3),
  }),
  createRow(TRAIL_CREW, OMAR, 'Parking is behind the hut', { ageMinutes: 0, unreadCount: 3 }),
  createRow(
    createDirectConversation(MAYA, { defaultTtlSeconds: 3600 }),
    MAYA,
    'See you at the gate',
    { ageMinutes: 3, unreadCount: 1, ttlSeconds: 3600 },
  ),
  createRow(FAMILY, ALEX, 'Leaving now, home by six', { ageMinutes: 29, status: 'read' }),
  createRow(createDirectConversation(JONAS), JONAS, 'One second', { ageMinutes: 54 }),
  createRow(createDirectConversation(PRIYA), PRIYA, null, {
    ageMinutes: MINUTES_PER_DAY,
    kind: 'voice',
    voice: createVoice(12),
  }),
  createRow({ ...BOOK_CLUB, isMuted: true }, ELENA, 'Chapter nine changed my mind about her', {
    ageMinutes: 3 * MINUTES_PER_DAY,
    unreadCount: 24,
  }),
  createRow(createDirectConversation(SAM), SAM, 'Any plans?', {
    ageMinutes: 4 * MINUTES_PER_DAY,
    draft: 'About Saturday',
  }),
];

export const EDGE_CASE_SUMMARIES = [
  createRow(
    { ...LONG_TITLE_GROUP, isPinned: true, isMuted: true, defaultTtlSeconds: 300 },
    LONG_NAME_PROFILE,
    'Who has the key to the shed?',
    { ageMinutes: MINUTES_PER_DAY, unreadCount: 1200 },
  ),
  createRow(
    createDirectConversation(TOMAS, { isAccepted: false }),
    TOMAS,
    'Hi, we met at the trailhead',
    { ageMinutes: 1, unreadCount: 1 },
  ),
  createRow(createDirectConversation(MAYA), ALEX, 'On my way', {
    ageMinutes: 2,
    status: 'sending',
  }),
  createRow(createDirectConversation(JONAS), ALEX, 'From the summit', {
    ageMinutes: 9,
    status: 'failed',
    kind: 'image',
    image: IMAGE,
  }),
  createRow(createDirectConversation(NOA), ALEX, 'שלום Bob 123!', { ageMinutes: 30 }),
  createRow(createDirectConversation(SAM), SAM, null, {
    ageMinutes: 9 * MINUTES_PER_DAY,
    deletedAt: getPastTimestamp(0),
  }),
  createSummary(createDirectConversation(PRIYA, { defaultTtlSeconds: 30 })),
  createRow(FAMILY, ALEX, null, {
    ageMinutes: 400 * MINUTES_PER_DAY,
    kind: 'system',
    systemEvent: { type: 'group_created' },
  }),
];

export const LIST_VIEW_PROPS: ConversationListViewProps = {
  summaries: TYPICAL_SUMMARIES,
  typists: [],
  speakers: [],
  previewOptions: PREVIEW_OPTIONS,
  hasFailed: false,
  connectionLabel: null,
  phoneNumber: '48210937',
  search: {
    isOpen: false,
    query: '',
    hasFailed: false,
    pendingUserId: null,
    onOpen: ignoreEvent,
    onClose: ignoreEvent,
    onChangeQuery: ignoreEvent,
    onOpenContact: ignoreEvent,
    onRetry: ignoreEvent,
  },
  rowHandlers: {
    onOpenConversation: ignoreEvent,
    onOpenActions: ignoreEvent,
    onAction: ignoreEvent,
  },
  onNewConversation: ignoreEvent,
  onOpenNearby: ignoreEvent,
  onRetry: ignoreEvent,
};
