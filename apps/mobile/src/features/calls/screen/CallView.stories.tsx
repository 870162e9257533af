import type { CurrentCall } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { Story } from '../../../ui/story';
import {
  ALEX,
  createDirectConversation,
  LONG_NAME_PROFILE,
  TRAIL_CREW,
  MAYA,
} from '../../conversations/conversation.fixtures';
import {
  createCall,
  createDisplayedCall,
  createRoomParticipant,
  DIRECT_CONVERSATION,
  OUTGOING_CALL,
} from '../call.fixtures';
import { getDisplayedIncomingCall } from '../displayed-call';
import { BLUETOOTH_ROUTES, ExampleCall } from './ExampleCall.fixtures';

const LONG_NAME_CONVERSATION = createDirectConversation(LONG_NAME_PROFILE);

function IncomingCall({ conversation }: { conversation: Conversation | null }): ReactElement {
  return (
    <ExampleCall
      call={getDisplayedIncomingCall(createCall(), { conversation, currentUserId: ALEX.id })}
    />
  );
}

function DirectCall(currentCall: Partial<CurrentCall>): ReactElement {
  return <ExampleCall call={createDisplayedCall(currentCall)} />;
}

export const Incoming: Story = () => <IncomingCall conversation={DIRECT_CONVERSATION} />;
export const IncomingGroup: Story = () => <IncomingCall conversation={TRAIL_CREW} />;
export const IncomingLongName: Story = () => <IncomingCall conversation={LONG_NAME_CONVERSATION} />;
export const IncomingBeforeSync: Story = () => <IncomingCall conversation={null} />;

export const Calling: Story = () => <DirectCall call={null} phase="connecting" />;
export const Ringing: Story = () => <DirectCall call={OUTGOING_CALL} />;
export const Connecting: Story = () => <DirectCall phase="connecting" />;
export const Reconnecting: Story = () => <DirectCall phase="reconnecting" />;
export const PeerSpeaking: Story = () => (
  <DirectCall roomParticipants={[createRoomParticipant(MAYA, { isSpeaking: true })]} />
);
export const BothMuted: Story = () => (
  <DirectCall isMuted roomParticipants={[createRoomParticipant(MAYA, { isMuted: true })]} />
);
export const Bluetooth: Story = () => <ExampleCall routes={BLUETOOTH_ROUTES} />;

export const Ended: Story = () => <DirectCall endReason="completed" />;
export const Declined: Story = () => <DirectCall endReason="declined" />;
export const Busy: Story = () => <DirectCall endReason="busy" />;
export const NoAnswer: Story = () => <DirectCall endReason="missed" />;
export const Failed: Story = () => <DirectCall endReason="failed" />;
export const ConnectionLost: Story = () => <DirectCall endReason="connection_lost" />;
export const AlreadyInCall: Story = () => <DirectCall endReason="already_in_call" />;
export const NotConfigured: Story = () => <DirectCall endReason="media_not_configured" />;
export const RateLimited: Story = () => <DirectCall endReason="rate_limited" />;
