import type { SipCaller } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { Story } from '../../../ui/story';
import { ALEX, LONG_NAME_PROFILE } from '../../conversations/conversation.fixtures';
import { getDisplayedIncomingCall } from '../displayed-call';
import { createDisplayedSipCall, createSipCall } from '../sip-call.fixtures';
import { ExampleCall } from './ExampleCall.fixtures';

function IncomingCall(sipCaller: Partial<SipCaller>): ReactElement {
  const context = { conversation: null, currentUserId: ALEX.id };
  return <ExampleCall call={getDisplayedIncomingCall(createSipCall(sipCaller), context)} />;
}

export const Incoming: Story = () => <IncomingCall />;
export const IncomingFromOwnEndpoint: Story = () => (
  <IncomingCall owner={ALEX} callerName="Room 12" />
);
export const IncomingLongNames: Story = () => (
  <IncomingCall
    endpointLabel="Linden Street community centre, second floor reception desk"
    callerName="Featherstonehaugh and Montgomery, accounts department"
    owner={LONG_NAME_PROFILE}
  />
);

export const Live: Story = () => <ExampleCall call={createDisplayedSipCall()} />;
export const Reconnecting: Story = () => (
  <ExampleCall call={createDisplayedSipCall({ roomParticipants: [] })} />
);
export const ConnectionLost: Story = () => (
  <ExampleCall call={createDisplayedSipCall({ endReason: 'connection_lost' })} />
);
