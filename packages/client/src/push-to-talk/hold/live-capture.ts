import type { MicrophoneTrack, RoomConnection } from '@all-one/room-client';
import { runInBackground, type SessionContext } from '../../session-context';
import type { PushToTalkRoom } from '../push-to-talk-room';
import type { VoiceOutbox } from '../voice-outbox';
import type { Capture, HoldTarget, VoiceSummary } from './capture';
import type { HoldEndReason } from './hold-outcome';

export interface LiveCaptureOptions {
  room: PushToTalkRoom;
  connection: RoomConnection;
  microphone: MicrophoneTrack;
  voiceOutbox: VoiceOutbox;
  target: HoldTarget;
  /** Called if the media server or the network ends a granted transmission. */
  onEnd: (reason: HoldEndReason) => void;
}

/** One transmission through the media server, which also records it. */
export class LiveCapture implements Capture {
  readonly mode = 'live';

  constructor(
    private readonly context: SessionContext,
    private readonly options: LiveCaptureOptions,
  ) {}

  acquireSpeakerLock(): Promise<'granted' | 'denied' | 'disconnected'> {
    const { room, connection, target, onEnd } = this.options;
    const { messageId, ttlSeconds, replyToId } = target;
    if (!connection.isOpen()) return Promise.resolve('disconnected');

    return new Promise((resolve) => {
      let isGranted = false;
      room.onTransmissionEvent = (event) => {
        if (event.type !== 'disconnected' && event.messageId !== messageId) return;
        switch (event.type) {
          case 'transmission.granted':
            isGranted = true;
            return resolve('granted');
          case 'transmission.denied':
            return resolve('denied');
          case 'transmission.ended':
            return onEnd(event.reason === 'time_limit' ? 'time_limit' : 'connection_lost');
          case 'disconnected':
            return isGranted ? onEnd('connection_lost') : resolve('disconnected');
        }
      };
      connection.sendCommand({ type: 'transmission.start', messageId, ttlSeconds, replyToId });
    });
  }

  getLevel(): Promise<number> {
    return this.options.connection.peer.getMicrophoneLevel();
  }

  countListeners(): number {
    return this.options.room.countListeners();
  }

  save(summary: VoiceSummary): Promise<void> {
    this.stopTransmission(false);
    return this.options.voiceOutbox.addPendingTransmission(this.options.target, summary);
  }

  discard(): void {
    this.stopTransmission(true);
  }

  private stopTransmission(isDiscarded: boolean): void {
    const { room, connection, microphone, target } = this.options;
    room.onTransmissionEvent = null;
    // A phone frees a stopped track, so it is detached from the peer first.
    if (connection.isOpen()) runInBackground(this.context, connection.peer.setMicrophone(null));
    microphone.stop();
    connection.sendCommand({ type: 'transmission.stop', messageId: target.messageId, isDiscarded });
  }
}
