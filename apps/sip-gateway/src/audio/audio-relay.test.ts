import type { AudioPacket } from '@all-one/node-media';
import { FakeClock } from '@all-one/test-support/fake-clock';
import { expect, it } from 'vitest';
import { AudioRelay, SILENCE_DELAY_MS } from './audio-relay';
import { type CodecName, createCodec } from './codecs';
import { generateTone } from './tones';

const TICKS_PER_MS = 48;

function createRelay(outputCodecName: CodecName = 'OPUS') {
  const clock = new FakeClock(0);
  const packets: AudioPacket[] = [];
  const relay = new AudioRelay(clock, {
    getCodecName: () => outputCodecName,
    sendPacket: (packet) => packets.push(packet),
  });
  const sourceKey = {};
  let sequenceNumber = 0;

  /** Relays PCMU packets that start at `startTimesMs`, each `durationMs` after the previous one. */
  function relayPackets(startTimesMs: number[], durationMs = 20) {
    const payload = createCodec('PCMU').encodeFrame(generateTone(400, durationMs));
    for (const startTimeMs of startTimesMs) {
      const timestamp = (startTimeMs * TICKS_PER_MS) >>> 0;
      relay.relayPacket({
        sourceKey,
        codecName: 'PCMU',
        sequenceNumber: sequenceNumber++,
        timestamp,
        marker: false,
        payload,
      });
      clock.advanceTime(durationMs);
    }
  }

  /** Returns each output packet's sequence number and start time, relative to the first packet. */
  function listOutput() {
    return packets.map(({ sequenceNumber, timestamp }) =>
      [
        sequenceNumber - packets[0].sequenceNumber,
        ((timestamp - packets[0].timestamp) | 0) / TICKS_PER_MS,
      ].join(' at '),
    );
  }
  return { clock, relay, packets, relayPackets, listOutput };
}

it.each([
  ['joins 10 ms packets', [0, 10, 20, 30], 10, ['0 at 0', '1 at 20']],
  ['splits 30 ms packets', [0, 30], 30, ['0 at 0', '1 at 20', '2 at 40']],
  ['passes a lost packet on as a gap', [0, 40], 20, ['0 at 0', '2 at 40']],
  ['continues across a timestamp wrap-around', [-20, 0], 20, ['0 at 0', '1 at 20']],
  ['hides a timestamp jump forward', [0, 90_000], 20, ['0 at 0', '1 at 20']],
  ['hides a timestamp jump back', [500, 0], 20, ['0 at 0', '1 at 20']],
])('%s', (_description, startTimesMs, durationMs, expected) => {
  const { relayPackets, listOutput } = createRelay();

  relayPackets(startTimesMs, durationMs);

  expect(listOutput()).toEqual(expected);
});

it('passes a payload through if the codecs are the same', () => {
  const { relay, packets } = createRelay();
  const payload = Buffer.from('not decoded');

  relay.relayPacket({ sourceKey: {}, codecName: 'OPUS', sequenceNumber: 0, timestamp: 0, payload });

  expect(packets).toMatchObject([{ payload }]);
});

it('drops a corrupt Opus payload', () => {
  const { relay, packets } = createRelay('PCMU');
  const payload = Buffer.from([0xff]);

  relay.relayPacket({ sourceKey: {}, codecName: 'OPUS', sequenceNumber: 0, timestamp: 0, payload });

  expect(packets).toEqual([]);
});

it('continues the stream with silence only once the input has paused for SILENCE_DELAY_MS', () => {
  const { clock, relay, relayPackets, listOutput } = createRelay();
  relay.startSilence();
  relayPackets([0]);

  clock.advanceTime(SILENCE_DELAY_MS - 20);

  expect(listOutput()).toEqual(['0 at 0', '1 at 20', `2 at ${20 + SILENCE_DELAY_MS}`]);
});

it('plays a tone in place of the input', () => {
  const { relay, packets, relayPackets } = createRelay('PCMU');
  const tone = generateTone(900, 60);

  relay.playTone(tone);
  relayPackets([0, 20]);

  const output = Buffer.concat(packets.map(({ payload }) => payload));
  expect(output).toEqual(createCodec('PCMU').encodeFrame(tone));
});
