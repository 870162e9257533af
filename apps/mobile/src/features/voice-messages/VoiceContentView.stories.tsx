import type { TimelineMessage } from '@all-one/client';
import type { Story } from '../../ui/story';
import { ALEX, getPastTimestamp, MAYA, TRAIL_CREW } from '../conversations/conversation.fixtures';
import { ExampleConversation } from '../messages/ExampleConversation.fixtures';
import { createTimelineMessages, MAYA_CONVERSATION } from '../messages/message.fixtures';
import { createVoice } from './voice.fixtures';

const EXPIRING = { ttlSeconds: 3600, expiresAt: getPastTimestamp(-56) };

function createFields(
  seconds: number,
  fields?: Partial<TimelineMessage>,
): Partial<TimelineMessage> {
  return { kind: 'voice', voice: createVoice(seconds), ...fields };
}

const EXCHANGE = createTimelineMessages(MAYA_CONVERSATION, [
  [MAYA, null, createFields(12)],
  [ALEX, null, createFields(9)],
  [ALEX, null, createFields(7, EXPIRING)],
]);

const ALL_STATUSES = createTimelineMessages(MAYA_CONVERSATION, [
  [MAYA, null, createFields(5, { reactions: [{ userId: ALEX.id, emoji: '👍' }] })],
  [MAYA, null, createFields(60, { isUnplayed: true, isForwarded: true })],
  [ALEX, 'Yes, the second gate', { quotedMessage: EXCHANGE[0] }],
  [ALEX, null, createFields(7, EXPIRING)],
  [
    ALEX,
    null,
    createFields(3, { status: 'sending', voice: createVoice(3, { isOnMediaServer: true }) }),
  ],
  [ALEX, null, createFields(21, { status: 'sending' })],
  [ALEX, null, createFields(4, { status: 'failed', failureCode: 'send_timeout' })],
]);

export const Statuses: Story = () => <ExampleConversation messages={ALL_STATUSES} />;

export const FromDeskPhones: Story = () => (
  <ExampleConversation
    conversation={TRAIL_CREW}
    messages={createTimelineMessages(TRAIL_CREW, [
      [MAYA, null, createFields(6, { voice: createVoice(6, { sipEndpointLabel: 'Cabin' }) })],
      [ALEX, null, createFields(4, { voice: createVoice(4, { sipEndpointLabel: 'Front desk' }) })],
    ])}
  />
);

export const Loading: Story = () => (
  <ExampleConversation
    messages={EXCHANGE}
    playback={{ status: 'loading', positionMs: 0, rate: 1 }}
  />
);

export const Playing: Story = () => (
  <ExampleConversation
    messages={EXCHANGE}
    playback={{ status: 'playing', positionMs: 4200, rate: 1.5 }}
  />
);

export const Paused: Story = () => (
  <ExampleConversation
    messages={EXCHANGE}
    playback={{ status: 'paused', positionMs: 2000, rate: 2 }}
  />
);

export const DownloadFailed: Story = () => (
  <ExampleConversation
    messages={EXCHANGE}
    playback={{ status: 'failed', positionMs: 0, rate: 1 }}
  />
);
