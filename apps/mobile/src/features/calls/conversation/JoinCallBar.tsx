import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { useCallError } from '../use-call-error';
import { useCallConversationId } from '../use-device-call';
import { JoinCallBarView } from './JoinCallBarView';

/** Offers the call in progress in `conversation`, unless this device already shows it. */
export function JoinCallBar({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { calls } = useSession();
  const showCallError = useCallError();
  const isDisplayed = useCallConversationId() === conversation.id;
  const call = useSessionValue('callsChanged', () =>
    calls.sync.getActiveCalls().find(({ conversationId }) => conversationId === conversation.id),
  );

  // isOnThisDevice stays true until the server has confirmed a hang-up.
  if (!call || isDisplayed || call.ownParticipation?.isOnThisDevice) return null;
  return (
    <JoinCallBarView
      call={call}
      conversation={conversation}
      onJoin={() => void calls.joinCall(call).catch(showCallError)}
    />
  );
}
