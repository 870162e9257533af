import type { AudioPacket } from '@all-one/node-media';
import type { SipRequest } from '../sip/message';

/** Each key's index is its event code (RFC 4733 section 3.2). */
export const DTMF_KEYS = '0123456789*#ABCD';
/** A longer press continues in a new segment, whose timestamp is later by this much. */
const MAX_SEGMENT_TICKS = 0xffff;

/** Finds key presses in RFC 4733 events. All packets of one press have the same timestamp. */
export class DtmfEventDecoder {
  private eventTimestamp: number | null = null;

  /** Returns the key for the first packet of a press. Packets must be in order. */
  findNewKey({ timestamp, payload }: AudioPacket): string | undefined {
    const elapsedTicks =
      this.eventTimestamp === null ? null : (timestamp - this.eventTimestamp) | 0;
    this.eventTimestamp = timestamp;
    if (elapsedTicks === 0 || elapsedTicks === MAX_SEGMENT_TICKS) return undefined;
    return DTMF_KEYS[payload.readUInt8(0)];
  }
}

/** Reads an INFO body of `Signal=*` or `*`. Some phones write the event code instead of the key. */
export function findInfoKey({ headers, body }: SipRequest): string | undefined {
  if (!headers['content-type']?.toLowerCase().startsWith('application/dtmf')) return undefined;
  const [, signal] = /^(?:Signal ?= ?)?(\d{1,2}|[*#A-D]) ?\r?$/im.exec(body) ?? [];
  return signal && (DTMF_KEYS[Number(signal)] ?? signal);
}
