import type { PushPayload } from '@all-one/protocol';
import type { Emitter } from 'mitt';
import type { FailureCode } from './errors';

/** Events name the data to read again. Each is emitted after its change is committed to the cache. */
export type SessionEventMap = {
  currentUserChanged: undefined;
  /** Contacts or blocked users changed. */
  contactsChanged: undefined;
  /** A conversation was added or removed, or its details, read state or messages changed. */
  conversationChanged: { conversationId: string };
  /** The link to the user's Amazon account, or an attempt to make it, changed. */
  assistantChanged: undefined;
  draftChanged: { conversationId: string };
  connectionChanged: undefined;
  problemChanged: undefined;
  uploadProgressChanged: undefined;
  /** The active calls or the call history changed. */
  callsChanged: undefined;
  /** This device's incoming or current call changed. */
  currentCallChanged: undefined;
  circlesChanged: undefined;
  /** A member's position changed on the server. Positions are not cached. */
  circleLocationsChanged: { circleId: string };
  locationSharingChanged: undefined;
  /** The cache may not yet hold the message or call. */
  pushReceived: PushPayload;
  speakersChanged: undefined;
  /** The participants of a joined push-to-talk room changed. */
  roomParticipantsChanged: undefined;
  /** The conversation that plays live changed, or the user silenced it. */
  liveAudioChanged: undefined;
  holdChanged: undefined;
  playbackChanged: undefined;
  typingChanged: undefined;
  presenceChanged: undefined;
  /** Emitted synchronously when messages may have expired, before they are purged. */
  expiryCutoffChanged: undefined;
  /** An edit, deletion, reaction, forward or transmission has failed permanently, and is reverted. */
  commandRefused: { code: FailureCode };
  /** Background work failed for a reason other than the network. */
  backgroundError: unknown;
  /** The user signed out or the device was revoked. The device's data is erased. */
  ended: { isRevoked: boolean };
};

export type SessionEvents = Emitter<SessionEventMap>;
