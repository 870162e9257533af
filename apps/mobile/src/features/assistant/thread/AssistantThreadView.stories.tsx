import type { HoldState, TimelineMessage } from '@all-one/client';
import { ASSISTANT_PROFILE, type AssistantFailureReason } from '@all-one/protocol';
import type { Story } from '../../../ui/story';
import { ALEX } from '../../conversations/conversation.fixtures';
import { createTimelineMessages, type MessageEntry } from '../../messages/message.fixtures';
import { createSpeechLevels, createVoice } from '../../voice-messages/voice.fixtures';
import { ASSISTANT_CONVERSATION } from '../assistant.fixtures';
import { ExampleThread } from './ExampleThread.fixtures';

const LAST_REQUEST_ID = 'last-request';
const HOLD: HoldState = {
  conversationId: ASSISTANT_CONVERSATION.id,
  isAssistantRequest: true,
  phase: 'local',
  durationMs: 2400,
  levels: createSpeechLevels(24, 1),
  listenerCount: 0,
};

function createHistory(...laterEntries: MessageEntry[]): TimelineMessage[] {
  return createTimelineMessages(ASSISTANT_CONVERSATION, [
    [ALEX, 'how far away is Tallinn'],
    [ASSISTANT_PROFILE, 'About 80 kilometres.', { kind: 'voice', voice: createVoice(2) }],
    [ALEX, null, { kind: 'voice', voice: createVoice(3) }],
    [
      ASSISTANT_PROFILE,
      "It's 14 degrees and sunny. Expect a high of 19 this afternoon.",
      { kind: 'voice', voice: createVoice(6) },
    ],
    ...laterEntries,
  ]);
}

function createRequest(overrides: Partial<TimelineMessage> = {}): MessageEntry {
  return [ALEX, 'add milk to my list', { id: LAST_REQUEST_ID, status: 'sent', ...overrides }];
}

function createFailedHistory(reason: AssistantFailureReason): TimelineMessage[] {
  const systemEvent = { type: 'assistant_failed', reason, requestId: LAST_REQUEST_ID } as const;
  return createHistory(createRequest(), [ASSISTANT_PROFILE, null, { kind: 'system', systemEvent }]);
}

export const Empty: Story = () => <ExampleThread messages={[]} />;

export const Loading: Story = () => <ExampleThread messages={[]} isLoading />;

export const LongReply: Story = () => (
  <ExampleThread
    messages={createHistory(
      [ALEX, 'what causes the northern lights'],
      [
        ASSISTANT_PROFILE,
        "Charged particles from the sun follow the Earth's magnetic field towards the poles, where they collide with gases high in the atmosphere. Oxygen then glows green or red, and nitrogen blue or purple. Dark, clear nights from September to March are the best time to see them.",
        { kind: 'voice', voice: createVoice(19) },
      ],
    )}
  />
);

export const Waiting: Story = () => <ExampleThread messages={createHistory(createRequest())} />;

export const Unavailable: Story = () => (
  <ExampleThread messages={createFailedHistory('unavailable')} />
);

export const NoAnswer: Story = () => <ExampleThread messages={createFailedHistory('no_answer')} />;

export const Listening: Story = () => <ExampleThread messages={createHistory()} hold={HOLD} />;

export const NearTimeLimit: Story = () => (
  <ExampleThread
    messages={createHistory()}
    hold={{ ...HOLD, durationMs: 6400, levels: createSpeechLevels(64, 1) }}
  />
);

export const MicrophoneDenied: Story = () => (
  <ExampleThread messages={createHistory()} isPermissionDialogOpen />
);

export const TooLong: Story = () => (
  <ExampleThread
    messages={createHistory()}
    text="Remind me on Saturday morning to pack the tent, both sleeping bags, the stove and the spare gas bottle for the trip"
  />
);

export const NotSent: Story = () => (
  <ExampleThread
    messages={createHistory(
      createRequest({ sequence: null, status: 'failed', failureCode: 'assistant_send_timeout' }),
    )}
    connectionLabel="Waiting for network…"
  />
);

export const Expired: Story = () => (
  <ExampleThread messages={createFailedHistory('link_expired')} linkState="expired" />
);

export const NotConfigured: Story = () => (
  <ExampleThread messages={createHistory()} linkState="notConfigured" />
);
