export const SEQUENCE_NUMBER_COUNT = 2 ** 16;

/** Returns the signed distance between two 16-bit sequence numbers, which wrap around. */
export function subtractSequenceNumbers(first: number, second: number): number {
  return ((first - second) << 16) >> 16;
}

/** Returns the index, which counts wrap-arounds too, that is nearest to `highestIndex`. */
export function estimatePacketIndex(sequenceNumber: number, highestIndex: number): number {
  return highestIndex + subtractSequenceNumbers(sequenceNumber, highestIndex);
}
