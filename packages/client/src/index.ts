export {
  attachSocketListeners,
  type Clock,
  coalesceRuns,
  NetworkError,
  type Socket,
  type SocketListeners,
} from '@all-one/common';
export type { UserChanges } from './account/account-service';
export { isAwaitingReply } from './assistant/awaiting-reply';
export type * from './audio/audio-devices';
export * from './audio/audio-session';
export { AuthClient } from './auth/auth-client';
export { parseServerUrl } from './auth/server-url';
export type { MessageImage, MessageVoice } from './cache/outbox-store';
export { matchesSearchQuery, normalizeSearchText, splitSearchTerms } from './cache/search-text';
export type { CallHistoryEntry } from './calls/call-history';
export type { CurrentCall, LocalCallEndReason } from './calls/call-participation';
export type * from './circles/location-devices';
export type { SharingState } from './circles/location-sharing';
export { findConversationProfile, findPeerProfile } from './conversations/conversation-profiles';
export type { GroupChanges, NewGroup } from './conversations/conversation-service';
export type { ConversationSummary } from './conversations/conversation-summaries';
export type { Typist } from './conversations/typing-tracker';
export { type FailureCode, getFailureCode, SessionClosedError } from './errors';
export type { SessionEventMap } from './events';
export type { LocalImage } from './files/upload-image';
export {
  listMessageReaders,
  type LocalMessage,
  type MessageStatus,
} from './messages/local-message';
export { isMessageExpired } from './messages/message-expiry';
export { getMessagePermissions } from './messages/message-permissions';
export type { NewMessage } from './messages/message-service';
export type { MessageSearchResult } from './messages/search-messages';
export type { Timeline, TimelineState } from './messages/timeline';
export type { TimelineMessage } from './messages/timeline-message';
export type {
  NearbyFailure,
  NearbyPoller,
  NearbyResult,
  NearbyState,
} from './nearby/nearby-poller';
export type * from './platform';
export type { CircleAlert } from './push/circle-alerts';
export type { UnreadConversation } from './push/notification-store';
export type { HoldState } from './push-to-talk/hold/hold';
export {
  getMaxHoldDurationMs,
  type HoldEndReason,
  type HoldOutcome,
  isSavedOutcome,
} from './push-to-talk/hold/hold-outcome';
export type { PlaybackState } from './push-to-talk/playback/voice-player';
export { reuseEqualItems } from './reuse-equal-items';
export type { Session } from './session';
export type { SessionProblem } from './session-health';
export type { ConnectionState } from './transport/connection';
