import { HOUR_MS } from '@all-one/protocol';
import { expect, it } from 'vitest';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT, PacketRewriter } from './packet-rewriter';

const FIRST_SOURCE = {};
const SECOND_SOURCE = {};

function createPacket(frameIndex: number) {
  return {
    sequenceNumber: frameIndex % 2 ** 16,
    timestamp: (frameIndex * FRAME_SAMPLE_COUNT) % 2 ** 32,
    marker: false,
    payload: Buffer.from('audio'),
  };
}

function startStream(frameIndex: number) {
  const rewriter = new PacketRewriter();
  return { rewriter, first: rewriter.rewritePacket(FIRST_SOURCE, createPacket(frameIndex), 0) };
}

it.each([
  ['lost packets', 100, 3],
  ['the wrap-around of the sequence number', 2 ** 16 - 1, 1],
  ['the wrap-around of the timestamp', Math.floor(2 ** 32 / FRAME_SAMPLE_COUNT), 1],
])("preserves a source's spacing across %s", (_description, frameIndex, frameCount) => {
  const { rewriter, first } = startStream(frameIndex);

  const actual = rewriter.rewritePacket(FIRST_SOURCE, createPacket(frameIndex + frameCount), 20);

  expect(actual).toMatchObject({
    sequenceNumber: first.sequenceNumber + frameCount,
    timestamp: first.timestamp + frameCount * FRAME_SAMPLE_COUNT,
    marker: false,
  });
});

it('starts a new source at the next sequence number and at the elapsed time', () => {
  const { rewriter, first } = startStream(100);

  const actual = rewriter.rewritePacket(SECOND_SOURCE, createPacket(7), 3000);

  expect(actual).toMatchObject({
    sequenceNumber: first.sequenceNumber + 1,
    timestamp: first.timestamp + 3 * 48_000,
    marker: true,
  });
});

it("drops a reordered packet from before the source's first", () => {
  const { rewriter } = startStream(100);

  expect(rewriter.rewritePacket(FIRST_SOURCE, createPacket(99), 1)).toBeNull();
});

it('still forwards a source after 13 hours', () => {
  const { rewriter } = startStream(0);
  const timeMs = 13 * HOUR_MS;

  const actual = rewriter.rewritePacket(
    FIRST_SOURCE,
    createPacket(timeMs / FRAME_DURATION_MS),
    timeMs,
  );

  expect(actual).not.toBeNull();
});
