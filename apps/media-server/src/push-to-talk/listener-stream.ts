import { FRAME_DURATION_MS } from '@all-one/node-media';
import { SECOND_MS } from '@all-one/protocol';
import type { Participant } from '../rooms/participant';
import type { ReceivedPacket, Transmission } from './transmission';

/** A listener who connects later than this after the first packet gets live audio, with no replay. */
export const MAX_REPLAY_DELAY_MS = 5 * SECOND_MS;

/** A user's devices are usually beside each other, but anyone can be at the user's SIP endpoint. */
function wouldCauseFeedback(listener: Participant, speaker: Participant): boolean {
  if (listener.sipEndpointLabel || speaker.sipEndpointLabel) return listener === speaker;
  return listener.userId === speaker.userId;
}

/**
 * Sends transmissions to one listener. A listener who had to join the room first gets the whole
 * transmission at its original pace, delayed by the time that joining took.
 */
export class ListenerStream {
  private delayMs = 0;
  /** When the last scheduled packet will have been played. */
  private idleTimeMs = 0;
  private isStopped = false;

  constructor(private readonly listener: Participant) {}

  startTransmission(transmission: Transmission): void {
    const timeMs = performance.now();
    const backlogMs = Math.max(0, this.idleTimeMs - timeMs);
    const missedMs = timeMs - (transmission.packets[0]?.receivedTimeMs ?? timeMs);
    const shouldReplay = missedMs <= MAX_REPLAY_DELAY_MS;

    this.delayMs = backlogMs + (shouldReplay ? missedMs : 0);
    if (!shouldReplay) return;
    for (const receivedPacket of transmission.packets) {
      this.schedulePacket(transmission, receivedPacket);
    }
  }

  schedulePacket(transmission: Transmission, { packet, receivedTimeMs }: ReceivedPacket): void {
    const { listener } = this;
    const { speaker } = transmission;
    if (wouldCauseFeedback(listener, speaker)) return;
    const sendPacket = (): void => {
      if (this.isStopped || transmission.isDiscarded || !listener.canReceiveFrom(speaker)) return;
      listener.sendPacket(0, transmission.sourceKey, packet);
    };
    if (this.delayMs === 0) return sendPacket();

    const dueTimeMs = receivedTimeMs + this.delayMs;
    this.idleTimeMs = dueTimeMs + FRAME_DURATION_MS;
    setTimeout(sendPacket, Math.max(0, dueTimeMs - performance.now()));
  }

  /** Drops the packets that are still scheduled. */
  stop(): void {
    this.isStopped = true;
  }
}
