import { randomUUID } from 'node:crypto';
import { addMilliseconds, type WallClock } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import { readAnswer, type Speech } from './alexa-answer';
import type { AlexaDevice } from './alexa-device';
import {
  createRecognizeEvent,
  createSpeechEvent,
  EXPECT_SPEECH_TIMED_OUT_EVENT,
  PRESS_AND_HOLD_INITIATOR,
} from './alexa-events';
import { AlexaTransport } from './alexa-transport';

/**
 * Alexa's own timeout covers only the pause before the user starts to answer. This adds the time to
 * play the question on the phone, and to record or type the answer.
 */
export const FOLLOW_UP_EXTENSION_MS = 30 * SECOND_MS;

interface FollowUp {
  initiator: object | undefined;
  deadlineAt: Date;
}

/** One device's dialog with the Alexa Voice Service. Its asynchronous calls must not overlap. */
export class AlexaClient {
  private readonly transport: AlexaTransport;
  private followUp: FollowUp | null = null;

  constructor(
    device: AlexaDevice,
    private readonly clock: WallClock,
  ) {
    this.transport = new AlexaTransport(device, clock);
  }

  /** Sends 16-bit mono PCM at 16 kHz, and returns what Alexa says in reply. */
  async recognizeSpeech(audio: Buffer): Promise<Speech[]> {
    await this.endOverdueFollowUp();
    const dialogRequestId = randomUUID();
    const initiator = this.followUp ? this.followUp.initiator : PRESS_AND_HOLD_INITIATOR;
    this.followUp = null;

    const event = createRecognizeEvent(dialogRequestId, initiator, audio);
    const parts = await this.transport.sendEvent(event);
    const { speeches, expectedSpeech } = readAnswer(parts, dialogRequestId);
    if (expectedSpeech) {
      const timeoutMs = expectedSpeech.timeoutInMilliseconds + FOLLOW_UP_EXTENSION_MS;
      const deadlineAt = addMilliseconds(this.clock.now(), timeoutMs);
      this.followUp = { initiator: expectedSpeech.initiator, deadlineAt };
    }
    return speeches;
  }

  async acknowledgeSpeeches(speeches: Speech[]): Promise<void> {
    for (const { token } of speeches) {
      await this.transport.sendEvent(createSpeechEvent('SpeechStarted', token));
      await this.transport.sendEvent(createSpeechEvent('SpeechFinished', token));
    }
  }

  hasOverdueFollowUp(): boolean {
    return this.followUp !== null && this.followUp.deadlineAt <= this.clock.now();
  }

  async endOverdueFollowUp(): Promise<void> {
    if (!this.hasOverdueFollowUp()) return;
    this.followUp = null;
    await this.transport.sendEvent(EXPECT_SPEECH_TIMED_OUT_EVENT);
  }

  close(): void {
    this.transport.close();
  }
}
