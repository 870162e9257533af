import type { LocalMessage } from '@all-one/client';
import type { CallEndReason, CallParticipant, Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  createLocalMessage,
  getPastTimestamp,
  MAYA,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { ExampleConversation } from '../../messages/ExampleConversation.fixtures';
import {
  createCall,
  createOwnParticipation,
  createParticipants,
  DIRECT_CONVERSATION,
} from '../call.fixtures';
import { JoinCallBarView } from './JoinCallBarView';

function createCallMessage(
  sequence: number,
  caller: Profile,
  endReason: CallEndReason,
  durationSeconds: number | null = null,
): LocalMessage {
  return createLocalMessage(DIRECT_CONVERSATION, caller, null, {
    sequence,
    kind: 'system',
    systemEvent: { type: 'call_ended', endReason, durationSeconds },
    createdAt: getPastTimestamp(100 - sequence * 17),
  });
}

const MESSAGES = [
  createCallMessage(1, ALEX, 'missed'),
  createCallMessage(2, MAYA, 'completed', 727),
  createCallMessage(3, MAYA, 'declined'),
  createCallMessage(4, ALEX, 'completed', 48),
  createCallMessage(5, MAYA, 'cancelled'),
  createLocalMessage(DIRECT_CONVERSATION, MAYA, 'Call me when you reach the gate', { sequence: 6 }),
];

function GroupWithCall({ ownState }: { ownState: CallParticipant['state'] }): ReactElement {
  const call = createCall({
    participants: createParticipants('joined', OMAR, PRIYA),
    ownParticipation: createOwnParticipation(ownState),
  });
  return (
    <ExampleConversation
      conversation={TRAIL_CREW}
      messages={[createLocalMessage(TRAIL_CREW, OMAR, 'Quick call about the route?')]}
      banner={<JoinCallBarView call={call} conversation={TRAIL_CREW} onJoin={ignoreEvent} />}
    />
  );
}

export const CallEntries: Story = () => <ExampleConversation messages={MESSAGES} />;
export const CallInProgress: Story = () => <GroupWithCall ownState="missed" />;
export const CallOnOtherDevice: Story = () => <GroupWithCall ownState="joined" />;
