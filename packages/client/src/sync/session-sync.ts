import type { EventFrame } from '@all-one/protocol';
import type { AssistantService } from '../assistant/assistant-service';
import type { CallService } from '../calls/call-service';
import type { CircleSync } from '../circles/circle-sync';
import type { PresenceTracker } from '../conversations/presence-tracker';
import type { TypingTracker } from '../conversations/typing-tracker';
import type { SessionEvents } from '../events';
import type { Outbox } from '../outbox/outbox';
import type { SpeakerTracker } from '../push-to-talk/speaker-tracker';
import type { AccountSync } from './account-sync';
import type { ConversationSync } from './conversation-sync';
import type { ReadStateSync } from './read-state-sync';

/** The parts of a session that mirror the server's state. */
export interface SyncTargets {
  account: AccountSync;
  assistant: AssistantService;
  calls: CallService;
  circles: CircleSync;
  conversations: ConversationSync;
  events: SessionEvents;
  outbox: Outbox;
  presence: PresenceTracker;
  readState: ReadStateSync;
  speakers: SpeakerTracker;
  typing: TypingTracker;
}

/** Requires an open socket, so that no change can fall between these responses and its events. */
export async function syncAllTargets(targets: SyncTargets): Promise<void> {
  await Promise.all([
    targets.outbox.flushAll(),
    targets.account.refreshCurrentUser(),
    targets.account.refreshContacts(),
    targets.assistant.refreshStatus(),
    targets.conversations.refreshAllConversations(),
    targets.calls.sync.refreshAllCalls(),
    targets.calls.history.markSeenOnNewDevice(),
    targets.circles.refreshCircles(),
    targets.speakers.refreshSpeakers(),
  ]);
  await targets.readState.reportPendingReadSequences();
}

export async function handleEventFrame(targets: SyncTargets, frame: EventFrame): Promise<void> {
  switch (frame.type) {
    case 'message.changed':
      targets.typing.removeTypist(frame.message.conversationId, frame.message.senderId);
      return targets.conversations.receiveMessage(frame.message);
    case 'push':
      return targets.events.emit('pushReceived', frame.payload);
    case 'me.changed':
      return targets.account.refreshCurrentUser();
    case 'assistant.changed':
      return targets.assistant.refreshStatus();
    case 'contacts.changed':
      await targets.account.refreshContacts();
      // A block hides that member's events.
      return targets.circles.refreshCircles();
    case 'circles.changed':
      return targets.circles.refreshCircles();
    case 'locations.changed':
      return targets.events.emit('circleLocationsChanged', { circleId: frame.circleId });
    case 'call.changed':
      return targets.calls.sync.refreshCall(frame.callId);
    case 'conversation.changed':
      targets.presence.reportPresence();
      return targets.conversations.refreshConversation(frame.conversationId);
    case 'conversation.read':
      return targets.conversations.receiveReadSequence(
        frame.conversationId,
        frame.userId,
        frame.sequence,
      );
    case 'conversation.typing':
      return targets.typing.addTypist(frame.conversationId, frame.userId);
    case 'speaker.changed':
      return targets.speakers.receiveSpeaker(frame);
    case 'presence.changed':
      return targets.presence.receivePresence(frame.conversationId, frame.onlineUserIds);
  }
}
