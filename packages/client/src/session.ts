import type { Clock } from '@all-one/common';
import mitt from 'mitt';
import { AccountService } from './account/account-service';
import { ContactService } from './account/contact-service';
import { AssistantService } from './assistant/assistant-service';
import { ReplyPlayer } from './assistant/reply-player';
import type { Credentials } from './auth/credentials';
import { TokenManager } from './auth/token-manager';
import type { Cache } from './cache/cache';
import { saveValue } from './cache/value-store';
import { CallService } from './calls/call-service';
import { CircleService } from './circles/circle-service';
import { ConversationService } from './conversations/conversation-service';
import { PresenceTracker } from './conversations/presence-tracker';
import { TypingTracker } from './conversations/typing-tracker';
import type { SessionEventMap, SessionEvents } from './events';
import { FileCache } from './files/file-cache';
import { MessageExpiry } from './messages/message-expiry';
import { MessageService } from './messages/message-service';
import { NearbyService } from './nearby/nearby-service';
import { AttachmentUploads } from './outbox/attachment-uploads';
import { Outbox } from './outbox/outbox';
import { OutboxDelivery } from './outbox/outbox-delivery';
import type { ClientPlatform } from './platform';
import { PushService } from './push/push-service';
import { VoicePlayer } from './push-to-talk/playback/voice-player';
import { PushToTalkService } from './push-to-talk/push-to-talk-service';
import { VoiceOutbox } from './push-to-talk/voice-outbox';
import { runInBackground, type SessionContext } from './session-context';
import { SessionHealth } from './session-health';
import { SipEndpointService } from './sip-endpoints/sip-endpoint-service';
import { AccountSync } from './sync/account-sync';
import { ConversationSync } from './sync/conversation-sync';
import { MessageSync } from './sync/message-sync';
import { ReadStateSync } from './sync/read-state-sync';
import { handleEventFrame, syncAllTargets, type SyncTargets } from './sync/session-sync';
import { ApiClient } from './transport/api-client';
import { Connection } from './transport/connection';
import type { HttpClient } from './transport/http-client';
import { ServerClock } from './transport/server-clock';

export interface SessionOptions {
  platform: ClientPlatform;
  clock: Clock;
  http: HttpClient;
  credentials: Credentials;
  cache: Cache;
  serverTimeOffsetMs: number;
  eraseDevice(): Promise<void>;
}

/** A signed-in user on this device. Wires the client's parts together; `AuthClient` creates it. */
export class Session {
  readonly userId: string;
  readonly serverUrl: string;
  readonly events: SessionEvents = mitt();
  readonly health = new SessionHealth(this.events);
  readonly serverClock: ServerClock;
  readonly connection: Connection;
  readonly account: AccountService;
  readonly contacts: ContactService;
  readonly conversations: ConversationService;
  readonly messages: MessageService;
  readonly calls: CallService;
  readonly nearby: NearbyService;
  readonly sipEndpoints: SipEndpointService;
  readonly circles: CircleService;
  readonly push: PushService;
  readonly pushToTalk: PushToTalkService;
  readonly voicePlayer: VoicePlayer;
  readonly assistant: AssistantService;
  readonly replyPlayer: ReplyPlayer;
  readonly readState: ReadStateSync;
  readonly typing: TypingTracker;
  readonly presence: PresenceTracker;
  readonly expiry: MessageExpiry;
  readonly files: FileCache;
  readonly uploads: AttachmentUploads;

  private readonly context: SessionContext;
  private readonly tokens: TokenManager;
  private readonly syncTargets: SyncTargets;
  private readonly outbox: Outbox;
  private pendingSignOut: Promise<void> | null = null;

  constructor(private readonly options: SessionOptions) {
    const { platform, clock, http, credentials, cache } = options;
    this.userId = credentials.userId;
    this.serverUrl = credentials.serverUrl;
    this.serverClock = new ServerClock(clock, options.serverTimeOffsetMs);
    cache.onFileError = (error) => this.health.reportError(error);
    this.tokens = new TokenManager(credentials, {
      http,
      clock,
      secureStorage: platform.secureStorage,
      onRevoked: () => runInBackground(this.context, this.endSession({ isRevoked: true })),
    });
    this.connection = new Connection({
      serverUrl: this.serverUrl,
      network: platform.network,
      clock,
      tokens: this.tokens,
      handlers: {
        onReady: (serverTimeMs) => this.reportRejection(this.syncAfterConnect(serverTimeMs)),
        onEvent: (frame) => this.reportRejection(handleEventFrame(this.syncTargets, frame)),
        onStateChange: () => this.handleConnectionChange(),
        onAttemptError: (error) => this.health.reportError(error),
      },
    });

    const { userId, serverClock, connection, events } = this;
    const api = new ApiClient(http, this.tokens);
    const context = { userId, platform, clock, serverClock, cache, api, connection, events };
    this.context = context;

    this.files = new FileCache(context);
    this.uploads = new AttachmentUploads(context);
    this.readState = new ReadStateSync(context);
    this.typing = new TypingTracker(context);
    this.presence = new PresenceTracker(context);
    this.expiry = new MessageExpiry(context, this.files);

    const messageSync = new MessageSync(context, this.files, this.expiry);
    const accountSync = new AccountSync(context, this.files);
    const conversationSync = new ConversationSync(context, messageSync, this.files);
    const delivery = new OutboxDelivery(context, conversationSync, this.files, this.uploads);
    this.outbox = new Outbox(context, delivery);

    this.calls = new CallService(context);
    this.sipEndpoints = new SipEndpointService(api);
    this.circles = new CircleService(context);
    this.push = new PushService(context, this.calls.history);
    const voiceOutbox = new VoiceOutbox(context, this.outbox, this.files);
    this.pushToTalk = new PushToTalkService(context, this.calls, voiceOutbox);
    this.voicePlayer = new VoicePlayer(context, this.files, this.pushToTalk);
    this.assistant = new AssistantService(context);
    this.replyPlayer = new ReplyPlayer(context, this.voicePlayer, this.pushToTalk);
    this.account = new AccountService(context, accountSync, this.files);
    this.contacts = new ContactService(context, accountSync);
    this.nearby = new NearbyService(context);
    this.conversations = new ConversationService(context, conversationSync, this.files);
    this.messages = new MessageService(context, this.outbox, messageSync, this.files, this.uploads);

    this.syncTargets = {
      account: accountSync,
      assistant: this.assistant,
      calls: this.calls,
      circles: this.circles.sync,
      conversations: conversationSync,
      events,
      outbox: this.outbox,
      presence: this.presence,
      readState: this.readState,
      speakers: this.pushToTalk.speakers,
      typing: this.typing,
    };
  }

  start(): void {
    this.expiry.expireMessages();
    this.files.scheduleCleanup();
    runInBackground(this.context, this.outbox.flushAll());
    this.circles.sharing.checkSharing();
    this.connection.start();
  }

  /** Call when the app enters or leaves the foreground. */
  setForeground(isForeground: boolean): void {
    this.serverClock.setForeground(isForeground);
    this.presence.setForeground(isForeground);
    this.pushToTalk.setForeground(isForeground);
    // The device clock may have been corrected since connecting, and the next start may be offline.
    runInBackground(this.context, this.saveServerTimeOffset());
    if (!isForeground) return;
    this.circles.sharing.checkSharing();
    this.expiry.expireMessages();
    // The operating system can end a suspended app's socket without a close event.
    this.connection.reconnect();
  }

  /** Stops all activity. The stored session remains for `AuthClient.restoreSession`. */
  async close(): Promise<void> {
    this.calls.stop();
    this.circles.sharing.stop();
    this.pushToTalk.stop();
    this.replyPlayer.clearQueue();
    this.voicePlayer.stop();
    this.connection.stop();
    this.tokens.close();
    this.outbox.stop();
    this.uploads.abortAllUploads();
    this.typing.stop();
    this.expiry.stop();
    this.files.stop();
    await this.context.cache.close();
  }

  /** Erases this device's data and emits `ended`. Works offline. */
  signOut(): Promise<void> {
    return this.endSession({ isRevoked: false });
  }

  async deleteAccount(): Promise<void> {
    await this.context.api.sendRequest({ method: 'DELETE', path: '/v1/me' });
    await this.signOut();
  }

  private endSession(event: SessionEventMap['ended']): Promise<void> {
    this.pendingSignOut ??= this.close()
      .then(() => this.options.eraseDevice())
      .finally(() => this.events.emit('ended', event));
    return this.pendingSignOut;
  }

  private async syncAfterConnect(serverTimeMs: number): Promise<void> {
    this.serverClock.setTime(serverTimeMs);
    this.expiry.expireMessages();
    await Promise.all([this.saveServerTimeOffset(), syncAllTargets(this.syncTargets)]);
  }

  private saveServerTimeOffset(): Promise<void> {
    return saveValue(this.context.cache.sql, 'serverTimeOffsetMs', this.serverClock.getOffsetMs());
  }

  private handleConnectionChange(): void {
    if (this.connection.getState() === 'online') this.health.clearProblem();
    else this.presence.resetPresence();
    this.events.emit('connectionChanged');
  }

  /** Returns `work`, whose rejection is also emitted as `backgroundError`. */
  private reportRejection(work: Promise<void>): Promise<void> {
    runInBackground(this.context, work);
    return work;
  }
}
