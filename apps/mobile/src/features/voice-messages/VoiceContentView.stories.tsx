import type { PlaybackState, TimelineMessage } from '@all-one/client';
import type { ReactElement } from 'react';
import type { Story } from '../../ui/story';
import { ALEX, getPastTimestamp, MAYA, TRAIL_CREW } from '../conversations/conversation.fixtures';
import { ExampleConversation } from '../messages/ExampleConversation.fixtures';
import {
  createTimelineMessages,
  EXAMPLE_IMAGE,
  MAYA_CONVERSATION,
} from '../messages/message.fixtures';
import { createVoice } from './voice.fixtures';

const EXPIRING = { ttlSeconds: 3600, expiresAt: getPastTimestamp(-56) };

function createFields(
  seconds: number,
  fields?: Partial<TimelineMessage>,
): Partial<TimelineMessage> {
  return { kind: 'voice', voice: createVoice(seconds), ...fields };
}

const EXCHANGE = createTimelineMessages(MAYA_CONVERSATION, [
  [MAYA, 'Made it to the top', { image: EXAMPLE_IMAGE }],
  [ALEX, 'Which way did you go up?'],
  [MAYA, null, createFields(12)],
  [ALEX, null, createFields(9, EXPIRING)],
  [MAYA, null, createFields(4, { isUnplayed: true })],
  [MAYA, 'Call me when you reach the gate'],
]);
const [RECEIVED_MESSAGE, OWN_MESSAGE] = EXCHANGE.filter((message) => message.voice);

const ALL_STATUSES = createTimelineMessages(MAYA_CONVERSATION, [
  [MAYA, null, createFields(5, { reactions: [{ userId: ALEX.id, emoji: '👍' }] })],
  [MAYA, null, createFields(60, { isUnplayed: true, isForwarded: true })],
  [ALEX, 'Yes, the second gate', { quotedMessage: RECEIVED_MESSAGE }],
  [ALEX, null, createFields(7, EXPIRING)],
  [
    ALEX,
    null,
    createFields(3, { status: 'sending', voice: createVoice(3, { isOnMediaServer: true }) }),
  ],
  [ALEX, null, createFields(21, { status: 'sending' })],
  [ALEX, null, createFields(4, { status: 'failed', failureCode: 'send_timeout' })],
]);

function renderPlayback(
  message: TimelineMessage | undefined,
  state: Omit<PlaybackState, 'message'>,
): ReactElement {
  return <ExampleConversation messages={EXCHANGE} playback={message && { ...state, message }} />;
}

export const Statuses: Story = () => <ExampleConversation messages={ALL_STATUSES} />;

export const FromSipEndpoints: Story = () => (
  <ExampleConversation
    conversation={TRAIL_CREW}
    messages={createTimelineMessages(TRAIL_CREW, [
      [MAYA, 'No signal up here, so I will use the cabin phone', { image: EXAMPLE_IMAGE }],
      [ALEX, "Go ahead, I'm at my desk"],
      [MAYA, null, createFields(6, { voice: createVoice(6, { sipEndpointLabel: 'Cabin' }) })],
      [ALEX, null, createFields(4, { voice: createVoice(4, { sipEndpointLabel: 'Front desk' }) })],
    ])}
  />
);

export const Loading: Story = () =>
  renderPlayback(RECEIVED_MESSAGE, { status: 'loading', positionMs: 0, rate: 1 });

export const Playing: Story = () =>
  renderPlayback(RECEIVED_MESSAGE, { status: 'playing', positionMs: 7200, rate: 1.5 });

export const Paused: Story = () =>
  renderPlayback(OWN_MESSAGE, { status: 'paused', positionMs: 4000, rate: 2 });

export const DownloadFailed: Story = () =>
  renderPlayback(RECEIVED_MESSAGE, { status: 'failed', positionMs: 0, rate: 1 });
