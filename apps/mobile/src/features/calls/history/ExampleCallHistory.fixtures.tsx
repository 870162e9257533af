import type { CallHistoryEntry } from '@all-one/client';
import type { CallEndReason, Conversation } from '@all-one/protocol';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { ExampleTabs } from '../../../app/navigation/ExampleTabs.fixtures';
import { ignoreEvent, STORY_TIME_MS } from '../../../ui/story';
import {
  ALEX,
  createDirectConversation,
  ELENA,
  FAMILY,
  getPastTimestamp,
  JONAS,
  MAYA,
  OMAR,
  PRIYA,
  SAM,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { createCall } from '../call.fixtures';
import { createSipCall } from '../sip-call.fixtures';
import { CallHistoryView, type CallHistoryViewProps } from './CallHistoryView';

/** `result` is the duration in minutes, or why the call was not answered. */
function createEntry(
  conversation: Conversation | null,
  direction: CallHistoryEntry['direction'],
  ageMinutes: number,
  result: number | CallEndReason,
  baseCall = createCall(),
): CallHistoryEntry {
  const createdAt = getPastTimestamp(ageMinutes);
  const ending =
    typeof result === 'number'
      ? { answeredAt: createdAt, endedAt: getPastTimestamp(ageMinutes - result) }
      : { answeredAt: null, endReason: result };
  const call = createCall({ ...baseCall, id: createdAt, state: 'ended', createdAt, ...ending });
  return { call, conversation, direction, isUnseen: false };
}

const ENTRIES = [
  createEntry(createDirectConversation(MAYA), 'missed', 12, 'missed'),
  createEntry(null, 'missed', 40, 'missed', createSipCall({ callerName: 'Room 12' })),
  createEntry(TRAIL_CREW, 'incoming', 95, 12.12),
  createEntry(createDirectConversation(JONAS), 'outgoing', 160, 3.4),
  createEntry(createDirectConversation(PRIYA), 'outgoing', 900, 'missed'),
  createEntry(null, 'incoming', 1000, 2, createSipCall({ endpointLabel: 'Workshop', owner: ALEX })),
  createEntry(FAMILY, 'outgoing', 1100, 62.7),
  createEntry(createDirectConversation(OMAR), 'outgoing', 4000, 'busy'),
  createEntry(createDirectConversation(SAM), 'missed', 6000, 'cancelled'),
  createEntry(createDirectConversation(ELENA), 'incoming', 30_000, 0.8),
];

export function ExampleCallHistory(props: Partial<CallHistoryViewProps>): ReactElement {
  return (
    <ExampleTabs selectedTab="CallHistory">
      <CallHistoryView
        entries={ENTRIES}
        hasFailed={false}
        connectionLabel={null}
        currentUserId={ALEX.id}
        startOfTodayMs={startOfDay(STORY_TIME_MS).getTime()}
        blockedUsers={[SAM]}
        onCall={ignoreEvent}
        onOpenConversation={ignoreEvent}
        onOpenOwner={ignoreEvent}
        onNewCall={ignoreEvent}
        onRetry={ignoreEvent}
        {...props}
      />
    </ExampleTabs>
  );
}
