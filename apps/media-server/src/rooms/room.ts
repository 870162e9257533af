import { coalesceRuns } from '@all-one/common';
import type { Logger } from '@all-one/node-service';
import { ApiError, type RoomDescriptor, type RoomGrant } from '@all-one/protocol';
import { CallRouter } from '../calls/call-router';
import { PushToTalkRouter } from '../push-to-talk/push-to-talk-router';
import type { RecordingSpool } from '../push-to-talk/recording-spool';
import type { ServerApi } from '../server-link/server-api';
import type { AudioRouter } from './audio-router';
import { getAudioSource, type Participant } from './participant';

/** Joins and leaves are announced in batches: a transmission can bring 49 listeners at once. */
const BROADCAST_DELAY_MS = 100;
/**
 * In a group call, most forwarded packets would be silence. A call of two has little to save, and
 * may lead to a SIP phone, which needs a continuous stream.
 */
const MIN_DTX_PARTICIPANT_COUNT = 3;

export interface RoomDependencies {
  serverApi: ServerApi;
  spool: RecordingSpool;
  logger: Logger;
}

/** Tracks a room's participants, and disconnects those to whom the server gives no grant. */
export class Room {
  readonly router: AudioRouter;
  /** True while the server's view of the room is out of date, because a report failed. */
  hasFailedReport = false;
  private participants: Participant[] = [];
  private broadcastTimer: NodeJS.Timeout | null = null;

  /** `onEmpty` is called once the server knows that the last participant has left. */
  constructor(
    private readonly descriptor: RoomDescriptor,
    private readonly dependencies: RoomDependencies,
    private readonly onEmpty: () => void,
  ) {
    this.router =
      descriptor.mode === 'call'
        ? new CallRouter(() => this.broadcastParticipants())
        : new PushToTalkRouter(descriptor.id, dependencies.spool, () =>
            this.publishSpeakerChange(),
          );
  }

  /** Asks the server, because a token can outlive access. A refused participant is disconnected. */
  admitParticipant(participant: Participant): Promise<void> {
    this.participants
      .find(({ participantId }) => participantId === participant.participantId)
      ?.disconnect();
    this.participants = [...this.participants, participant];
    return this.reportState();
  }

  connectParticipant(participant: Participant): void {
    participant.isConnected = true;
    this.router.addParticipant(participant);
    this.sendParticipants(participant);
    this.scheduleBroadcast();
  }

  removeParticipant(participant: Participant): void {
    const wasConnected = participant.isConnected;
    participant.isConnected = false;
    this.participants = this.participants.filter((item) => item !== participant);
    if (wasConnected) this.router.removeParticipant(participant);
    this.scheduleBroadcast();
    this.scheduleReport();
  }

  /** Whether a participant who joins now is asked for Opus DTX. */
  shouldRequestDtx(): boolean {
    return this.descriptor.mode === 'call' && this.participants.length >= MIN_DTX_PARTICIPANT_COUNT;
  }

  hasAnyUser(userIds: string[]): boolean {
    return this.participants.some(({ userId }) => userIds.includes(userId));
  }

  scheduleReport(): void {
    this.reportState().catch((error: unknown) => {
      this.dependencies.logger.warn(
        { err: error, roomId: this.descriptor.id },
        'Room report failed',
      );
    });
  }

  private publishSpeakerChange(): void {
    this.broadcastParticipants();
    this.scheduleReport();
  }

  /** While the server is unreachable, admitted participants keep their grants and their audio. */
  private readonly reportState = coalesceRuns(async () => {
    const { participants } = this;
    const speaker = this.router.getActiveSpeaker();
    this.hasFailedReport = false;
    const grants = await this.dependencies.serverApi
      .reportRoom({
        room: this.descriptor,
        participants: participants.map(({ participantId, userId }) => ({ participantId, userId })),
        activeSpeaker: speaker && getAudioSource(speaker),
      })
      .catch((error: unknown) => {
        this.hasFailedReport = true;
        throw error;
      });

    this.applyGrants(participants, grants);
    if (participants.length === 0 && this.participants === participants) this.onEmpty();
  });

  private applyGrants(participants: Participant[], grants: RoomGrant[] | null): void {
    for (const participant of participants) {
      participant.grant =
        grants?.find((grant) => grant.participantId === participant.participantId) ?? null;
    }
    const roomId = this.descriptor.id;
    for (const participant of participants.filter(({ grant }) => grant === null)) {
      participant.disconnect(
        grants
          ? new ApiError('forbidden', `The participant has no access to roomId=${roomId}`)
          : new ApiError('media_unavailable', `roomId=${roomId} has moved to another media server`),
      );
    }
    this.scheduleBroadcast();
  }

  private scheduleBroadcast(): void {
    this.broadcastTimer ??= setTimeout(() => {
      this.broadcastTimer = null;
      this.broadcastParticipants();
    }, BROADCAST_DELAY_MS);
  }

  private broadcastParticipants(): void {
    for (const participant of this.participants) {
      if (participant.isConnected) this.sendParticipants(participant);
    }
  }

  private sendParticipants(receiver: Participant): void {
    const speaker = this.router.getActiveSpeaker();
    const isVisible = (participant: Participant): boolean =>
      participant === receiver ||
      (receiver.canReceiveFrom(participant) &&
        (participant === speaker || !participant.grant?.isHidden));

    receiver.sendParticipantsIfChanged(
      this.participants
        .filter((participant) => participant.isConnected && isVisible(participant))
        .map((participant) => this.router.describeParticipant(participant)),
    );
  }
}
