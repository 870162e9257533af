import type { CurrentCall } from '@all-one/client';
import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { createDisplayedCall, OUTGOING_CALL } from '../call.fixtures';
import { ExampleCallHistory } from '../history/ExampleCallHistory.fixtures';
import { createSipCall, SIP_ROOM_PARTICIPANTS } from '../sip-call.fixtures';
import { CallBarInset } from './CallBarInset';
import { CallBarView } from './CallBarView';

function Example(currentCall: Partial<CurrentCall>): ReactElement {
  return (
    <>
      <CallBarInset isBarVisible>
        <ExampleCallHistory />
      </CallBarInset>
      <CallBarView call={createDisplayedCall(currentCall)} onPress={ignoreEvent} />
    </>
  );
}

export const Live: Story = () => <Example />;
export const RingingAndMuted: Story = () => <Example call={OUTGOING_CALL} isMuted />;
export const Reconnecting: Story = () => <Example phase="reconnecting" />;
export const SipCall: Story = () => (
  <Example call={createSipCall()} roomParticipants={SIP_ROOM_PARTICIPANTS} />
);
export const Failed: Story = () => <Example endReason="failed" />;
