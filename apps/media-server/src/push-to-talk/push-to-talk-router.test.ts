import { FRAME_DURATION_MS } from '@all-one/node-media';
import { MAX_TRANSMISSION_DURATION_MS } from '@all-one/protocol';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MAX_REPLAY_DELAY_MS } from './listener-stream';
import { PushToTalkRouter } from './push-to-talk-router';
import { MAX_PACKET_COUNT, MAX_PAYLOAD_BYTES, RELEASE_TAIL_MS } from './transmission';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Numbers its packets from 0, and records the numbers that it receives. */
class FakeParticipant {
  readonly frames = [];
  readonly receivedSequenceNumbers = [];
  private sentPacketCount = 0;

  constructor(
    private readonly router: PushToTalkRouter,
    readonly userId: string,
    private readonly blockedUserId?: string,
  ) {
    router.addParticipant(this);
  }

  canReceiveFrom({ userId }) {
    return userId !== this.blockedUserId;
  }

  sendFrame(frame) {
    this.frames.push(frame);
  }

  sendPacket(_trackIndex, _sourceKey, { sequenceNumber }) {
    this.receivedSequenceNumbers.push(sequenceNumber);
  }

  startTransmission(messageId = 'first') {
    this.router.handleCommand(this, { type: 'transmission.start', messageId, ttlSeconds: null });
    return this.frames.at(-1).type;
  }

  stopTransmission(isDiscarded = false) {
    this.router.handleCommand(this, { type: 'transmission.stop', messageId: 'first', isDiscarded });
  }

  sendAudio(packetCount: number, payloadBytes = 80, intervalMs = FRAME_DURATION_MS) {
    for (let index = 0; index < packetCount; index++) {
      const packet = {
        sequenceNumber: this.sentPacketCount++,
        payload: Buffer.alloc(payloadBytes),
      };
      this.router.handlePacket(this, packet);
      vi.advanceTimersByTime(intervalMs);
    }
  }
}

/** Creates a room in which `speaker` has just been granted the lock. */
function createRoomWithSpeaker() {
  const uploadedPacketCounts = [];
  const spool = {
    startRecording: () => ({ appendPacket: vi.fn() }),
    finishRecording: ({ appendPacket }, shouldUpload) =>
      shouldUpload && uploadedPacketCounts.push(appendPacket.mock.calls.length),
  };
  const router = new PushToTalkRouter('conversation', spool, vi.fn());
  const speaker = new FakeParticipant(router, 'speaker');
  const listener = new FakeParticipant(router, 'listener');
  speaker.startTransmission();
  return { router, speaker, listener, uploadedPacketCounts };
}

it('frees the lock and saves the recording within 3 s of the last packet', () => {
  const { speaker, listener, uploadedPacketCounts } = createRoomWithSpeaker();
  speaker.sendAudio(5);

  vi.advanceTimersByTime(3000 - FRAME_DURATION_MS);

  expect(speaker.frames.at(-1)).toMatchObject({ reason: 'speaker_lost' });
  expect(listener.startTransmission()).toBe('transmission.granted');
  expect(uploadedPacketCounts).toEqual([5]);
});

it('ends a transmission of 65 s at 60 s, and saves one recording', () => {
  const { speaker, listener, uploadedPacketCounts } = createRoomWithSpeaker();
  const expectedCount = MAX_TRANSMISSION_DURATION_MS / FRAME_DURATION_MS;

  speaker.sendAudio(65_000 / FRAME_DURATION_MS);
  speaker.stopTransmission();
  vi.runAllTimers();

  expect(speaker.frames.at(-1)).toMatchObject({ reason: 'time_limit' });
  expect(listener.receivedSequenceNumbers).toHaveLength(expectedCount);
  expect(uploadedPacketCounts).toEqual([expectedCount]);
});

it('forwards and records until the end of the release tail', () => {
  const { speaker, listener, uploadedPacketCounts } = createRoomWithSpeaker();
  const expectedCount = RELEASE_TAIL_MS / FRAME_DURATION_MS;

  speaker.stopTransmission();
  speaker.sendAudio(2 * expectedCount);

  expect(listener.receivedSequenceNumbers).toHaveLength(expectedCount);
  expect(uploadedPacketCounts).toEqual([expectedCount]);
});

it('grants a speaker who presses again during their own release tail', () => {
  const { speaker, uploadedPacketCounts } = createRoomWithSpeaker();
  speaker.sendAudio(5);
  speaker.stopTransmission();

  expect(speaker.startTransmission('second')).toBe('transmission.granted');
  expect(uploadedPacketCounts).toEqual([5]);
});

it("denies another participant during the speaker's release tail", () => {
  const { speaker, listener } = createRoomWithSpeaker();

  speaker.stopTransmission();

  expect(listener.startTransmission()).toBe('transmission.denied');
});

it('denies a second request of the speaker, which would restart the time limit', () => {
  const { speaker } = createRoomWithSpeaker();

  expect(speaker.startTransmission('second')).toBe('transmission.denied');
});

it("ignores a late command to stop the speaker's previous transmission", () => {
  const { router, speaker } = createRoomWithSpeaker();
  speaker.stopTransmission();
  speaker.startTransmission('second');

  speaker.stopTransmission(true);

  expect(router.getActiveSpeaker()).toBe(speaker);
});

it('keeps the lock when a listener leaves', () => {
  const { router, speaker, listener } = createRoomWithSpeaker();

  router.removeParticipant(listener);

  expect(router.getActiveSpeaker()).toBe(speaker);
});

it.each([
  ['MAX_PACKET_COUNT', MAX_PACKET_COUNT, 1],
  ['MAX_PAYLOAD_BYTES', 2, MAX_PAYLOAD_BYTES / 2],
])('ends a transmission that exceeds %s', (_name, packetCount, payloadBytes) => {
  const { speaker, uploadedPacketCounts } = createRoomWithSpeaker();

  speaker.sendAudio(packetCount + 1, payloadBytes, 0);

  expect(uploadedPacketCounts).toEqual([packetCount]);
});

it("ignores another participant's command to stop", () => {
  const { router, listener } = createRoomWithSpeaker();

  listener.stopTransmission(true);

  expect(router.getActiveSpeaker().userId).toBe('speaker');
});

it.each([
  ['a discarded transmission', 5, true],
  ['a transmission without audio', 0, false],
])('does not upload %s', (_description, packetCount, isDiscarded) => {
  const { router, speaker, uploadedPacketCounts } = createRoomWithSpeaker();
  speaker.sendAudio(packetCount);

  speaker.stopTransmission(isDiscarded);
  vi.advanceTimersByTime(RELEASE_TAIL_MS);

  expect(router.getActiveSpeaker()).toBeNull();
  expect(uploadedPacketCounts).toEqual([]);
});

it.each([
  ["the speaker's other device", 'speaker', undefined],
  ['a participant who has blocked the speaker', 'blocker', 'speaker'],
])('forwards nothing to %s', (_description, userId, blockedUserId) => {
  const { router, speaker } = createRoomWithSpeaker();
  const participant = new FakeParticipant(router, userId, blockedUserId);

  speaker.sendAudio(5);

  expect(participant.receivedSequenceNumbers).toEqual([]);
});

it('replays a transmission to a late joiner from its first packet, at its original pace', () => {
  const { router, speaker } = createRoomWithSpeaker();
  speaker.sendAudio(20);

  const lateJoiner = new FakeParticipant(router, 'late joiner');
  vi.advanceTimersByTime(2 * FRAME_DURATION_MS);

  expect(lateJoiner.receivedSequenceNumbers).toEqual([0, 1, 2]);
});

it('finishes a replay before it forwards the next transmission', () => {
  const { router, speaker, listener } = createRoomWithSpeaker();
  speaker.sendAudio(4);
  const lateJoiner = new FakeParticipant(router, 'late joiner');

  router.removeParticipant(speaker);
  listener.startTransmission();
  listener.sendAudio(3);
  vi.runAllTimers();

  expect(lateJoiner.receivedSequenceNumbers).toEqual([0, 1, 2, 3, 0, 1, 2]);
});

it('stops the replay of a discarded transmission', () => {
  const { router, speaker } = createRoomWithSpeaker();
  speaker.sendAudio(20);
  const lateJoiner = new FakeParticipant(router, 'late joiner');
  vi.advanceTimersByTime(FRAME_DURATION_MS);

  speaker.stopTransmission(true);
  vi.runAllTimers();

  expect(lateJoiner.receivedSequenceNumbers).toEqual([0, 1]);
});

it('sends one replay to a listener who pauses and resumes during a replay', () => {
  const { router, speaker } = createRoomWithSpeaker();
  speaker.sendAudio(3);
  const lateJoiner = new FakeParticipant(router, 'late joiner');

  router.handleCommand(lateJoiner, { type: 'listen', isListening: false });
  router.handleCommand(lateJoiner, { type: 'listen', isListening: true });
  vi.runAllTimers();

  expect(lateJoiner.receivedSequenceNumbers).toEqual([0, 1, 2]);
});

it('forwards live audio to a participant who joins after the replay limit', () => {
  const { router, speaker } = createRoomWithSpeaker();
  const missedCount = MAX_REPLAY_DELAY_MS / FRAME_DURATION_MS + 1;
  speaker.sendAudio(missedCount);

  const lateJoiner = new FakeParticipant(router, 'late joiner');
  speaker.sendAudio(1);

  expect(lateJoiner.receivedSequenceNumbers).toEqual([missedCount]);
});
