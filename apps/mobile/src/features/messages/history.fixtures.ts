import {
  ALEX,
  createLocalMessage,
  getPastTimestamp,
  JONAS,
  MAYA,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../conversations/conversation.fixtures';
import { createVoice } from '../voice-messages/voice.fixtures';
import { createTimelineMessages, EXAMPLE_IMAGE, MAYA_CONVERSATION } from './message.fixtures';

const MINUTE_AGO = getPastTimestamp(1);
const YESTERDAY = getPastTimestamp(20 * 60);
const ONE_HOUR_TTL = { ttlSeconds: 3600, expiresAt: getPastTimestamp(-56) };
const WIDE_IMAGE = { ...EXAMPLE_IMAGE, height: 675 };
const QUESTION = createLocalMessage(MAYA_CONVERSATION, MAYA, 'Can you send me the door code?');

export const DIRECT_MESSAGES = createTimelineMessages(MAYA_CONVERSATION, [
  [MAYA, null, { image: WIDE_IMAGE, reactions: [{ userId: ALEX.id, emoji: '😍' }] }],
  [MAYA, 'The view from the cabin'],
  [MAYA, QUESTION.body],
  [ALEX, null, { kind: 'system', systemEvent: { type: 'ttl_changed', ttlSeconds: 3600 } }],
  [ALEX, "It's 4821, then the star key", { ...ONE_HOUR_TTL, quotedMessage: QUESTION }],
  [ALEX, null, { ...ONE_HOUR_TTL, kind: 'voice', voice: createVoice(7) }],
  [MAYA, 'See you at the gate', ONE_HOUR_TTL],
  [ALEX, 'On my way 🚗', { ttlSeconds: 3600, sequence: null, status: 'sending' }],
]);

const GROUP_REACTIONS = [
  { userId: ALEX.id, emoji: '👍' },
  { userId: OMAR.id, emoji: '👍' },
  { userId: MAYA.id, emoji: '🙏' },
];

export const GROUP_MESSAGES = createTimelineMessages(TRAIL_CREW, [
  [JONAS, 'Meet at the car park at 8?', { createdAt: YESTERDAY }],
  [ALEX, null, { kind: 'system', systemEvent: { type: 'members_added', userIds: [PRIYA.id] } }],
  [
    PRIYA,
    'North path is closed at the bridge. Taking the ridge instead.',
    { reactions: GROUP_REACTIONS },
  ],
  [ALEX, "We'll wait at the hut"],
  [OMAR, 'Kettle is on'],
  [OMAR, 'Forecast for the afternoon: example.org/ridge'],
  [OMAR, 'Rain after three'],
  [PRIYA, 'Ten minutes out 👍'],
]);

export const VARIED_MESSAGES = createTimelineMessages(MAYA_CONVERSATION, [
  [MAYA, 'The train leaves at 07:52 from platform 4', { isForwarded: true }],
  [MAYA, 'שלום Bob 123!'],
  [ALEX, 'Booked for Saturday', { editedAt: MINUTE_AGO }],
  [MAYA, '🎉🥳'],
  [MAYA, null, { deletedAt: MINUTE_AGO }],
  [
    ALEX,
    'Too late, I saw it',
    { quotedMessage: { ...QUESTION, body: null, deletedAt: MINUTE_AGO } },
  ],
  [
    ALEX,
    'Frame this one',
    { quotedMessage: { ...QUESTION, body: null, image: EXAMPLE_IMAGE }, status: 'sent' },
  ],
  [ALEX, 'Are you there?', { sequence: null, status: 'failed', failureCode: 'send_timeout' }],
]);

export const IMAGE_MESSAGES = createTimelineMessages(MAYA_CONVERSATION, [
  [ALEX, 'Did you make it up in time?'],
  [MAYA, 'With ten minutes to spare'],
  [ALEX, 'Show me!'],
  [MAYA, 'Worth the early start', { image: EXAMPLE_IMAGE }],
  [ALEX, null, { image: { ...EXAMPLE_IMAGE, width: 600 }, sequence: null, status: 'sending' }],
]);

export const ITINERARY = [
  'Here is the plan for the week, so that nobody has to search the chat for it later.',
  ...['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
    (day, index) =>
      `${day}: stage ${index + 1} is ${14 + index} km. Breakfast is at seven and we leave the hut ` +
      'at eight. Fill both bottles before we go, keep a rain jacket at the top of your pack, and ' +
      'wait for the others at every fork in the path.',
  ),
  'Maps and bookings: example.org/ridge',
].join('\n\n');

export const LONG_MESSAGES = createTimelineMessages(TRAIL_CREW, [
  [ALEX, 'Does anyone have the route?'],
  [PRIYA, ITINERARY],
  [OMAR, 'Perfect, thank you'],
]);
