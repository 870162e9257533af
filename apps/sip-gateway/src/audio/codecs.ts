import { FRAME_DURATION_MS } from '@all-one/node-media';
import { SECOND_MS } from '@all-one/protocol';
import { Decoder, Encoder } from '@evan/opus';
import g711 from 'alawmulaw';

/** The rate of G.711. libopus converts to and from it, so no resampler is needed. */
export const PCM_SAMPLE_RATE_HZ = 8000;
export const PCM_FRAME_SAMPLE_COUNT = (PCM_SAMPLE_RATE_HZ * FRAME_DURATION_MS) / SECOND_MS;
/** Inside the gateway, the timestamps of every codec run at the clock rate of Opus. */
export const TIMESTAMP_RATE_HZ = 48_000;

const OPUS_BITS_PER_SECOND = 24_000;
const OPUS_COMPLEXITY = 3;
/** The encoder adds error correction only if it expects some loss. */
const EXPECTED_LOSS_PERCENT = 5;

export type CodecName = 'OPUS' | 'PCMU' | 'PCMA';

/** Converts between RTP payloads and mono samples at `PCM_SAMPLE_RATE_HZ`. */
export interface Codec {
  encodeFrame(samples: Int16Array): Buffer;
  /** Returns no samples for a corrupt payload. */
  decodePayload(payload: Buffer): Int16Array;
}

class OpusCodec implements Codec {
  private encoder?: Encoder;
  private decoder?: Decoder;

  encodeFrame(samples: Int16Array): Buffer {
    this.encoder ??= Object.assign(
      new Encoder({ channels: 1, sample_rate: PCM_SAMPLE_RATE_HZ, application: 'voip' }),
      {
        bitrate: OPUS_BITS_PER_SECOND,
        complexity: OPUS_COMPLEXITY,
        inband_fec: true,
        packet_loss: EXPECTED_LOSS_PERCENT,
      },
    );
    return Buffer.from(this.encoder.encode(samples));
  }

  decodePayload(payload: Buffer): Int16Array {
    this.decoder ??= new Decoder({ channels: 1, sample_rate: PCM_SAMPLE_RATE_HZ });
    try {
      return new Int16Array(new Uint8Array(this.decoder.decode(payload)).buffer);
    } catch {
      return new Int16Array(0);
    }
  }
}

/** A codec has state, so each stream needs its own. */
export function createCodec(name: CodecName): Codec {
  if (name === 'OPUS') return new OpusCodec();
  const law = name === 'PCMU' ? g711.mulaw : g711.alaw;
  return {
    encodeFrame: (samples) => Buffer.from(law.encode(samples)),
    decodePayload: (payload) => law.decode(payload),
  };
}
