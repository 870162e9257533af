import type { LocalMessage } from '@all-one/client';
import type { CallEndReason, CallParticipant } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { ALEX, MAYA, OMAR, PRIYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { ExampleConversation } from '../../messages/ExampleConversation.fixtures';
import { createTimelineMessages } from '../../messages/message.fixtures';
import {
  createCall,
  createOwnParticipation,
  createParticipants,
  DIRECT_CONVERSATION,
} from '../call.fixtures';
import { JoinCallBarView } from './JoinCallBarView';

function createCallFields(
  endReason: CallEndReason,
  durationSeconds: number | null = null,
): Partial<LocalMessage> {
  return { kind: 'system', systemEvent: { type: 'call_ended', endReason, durationSeconds } };
}

const MESSAGES = createTimelineMessages(DIRECT_CONVERSATION, [
  [ALEX, null, createCallFields('missed')],
  [MAYA, null, createCallFields('completed', 727)],
  [MAYA, null, createCallFields('declined')],
  [ALEX, null, createCallFields('failed')],
  [MAYA, null, createCallFields('cancelled')],
  [MAYA, 'Call me when you reach the gate'],
]);

function GroupWithCall({ ownState }: { ownState: CallParticipant['state'] }): ReactElement {
  const call = createCall({
    participants: createParticipants('joined', OMAR, PRIYA),
    ownParticipation: createOwnParticipation(ownState),
  });
  return (
    <ExampleConversation
      conversation={TRAIL_CREW}
      messages={createTimelineMessages(TRAIL_CREW, [[OMAR, 'Quick call about the route?']])}
      banner={<JoinCallBarView call={call} conversation={TRAIL_CREW} onJoin={ignoreEvent} />}
    />
  );
}

export const CallEntries: Story = () => <ExampleConversation messages={MESSAGES} />;
export const CallInProgress: Story = () => <GroupWithCall ownState="missed" />;
export const CallOnOtherDevice: Story = () => <GroupWithCall ownState="joined" />;
