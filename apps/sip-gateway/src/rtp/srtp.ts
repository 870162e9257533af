import {
  estimatePacketIndex,
  hasValidRtpHeaderSize,
  SEQUENCE_NUMBER_COUNT,
} from '@all-one/node-media';
import {
  ProtectionProfileAes128CmHmacSha1_80,
  RtpHeader,
  type RtpPacket,
  SrtpSession,
} from 'werift-rtp';
import { ReplayWindow } from './replay-window';

export const SRTP_SUITE = 'AES_CM_128_HMAC_SHA1_80';
/** The master key, followed by the master salt. */
export const KEYING_MATERIAL_BYTES = 30;
const MASTER_KEY_BYTES = 16;
const RTCP_SSRC_OFFSET = 4;
/** The index and the authentication tag. */
const SRTCP_TRAILER_BYTES = 14;
const SRTCP_INDEX_MASK = 0x7fff_ffff;
const MAX_STREAM_COUNT = 1000;

type Cipher = SrtpSession['localContext']['cipher'];

/**
 * Only the library's cipher is used. Its sessions have no replay protection, and miss a
 * rollover if a stream pauses across it, as it does on hold.
 */
function createCipher(keyingMaterial: Buffer): Cipher {
  const key = keyingMaterial.subarray(0, MASTER_KEY_BYTES);
  const salt = keyingMaterial.subarray(MASTER_KEY_BYTES);
  return new SrtpSession({
    profile: ProtectionProfileAes128CmHmacSha1_80,
    keys: {
      localMasterKey: key,
      localMasterSalt: salt,
      remoteMasterKey: key,
      remoteMasterSalt: salt,
    },
  }).localContext.cipher;
}

function getRolloverCount(index: number): number {
  return Math.floor(index / SEQUENCE_NUMBER_COUNT);
}

/** Encrypts one stream and its reports (RFC 3711). */
export class SrtpSender {
  private readonly cipher: Cipher;
  private rtpIndex: number | null = null;
  private rtcpIndex = 0;

  constructor(keyingMaterial: Buffer) {
    this.cipher = createCipher(keyingMaterial);
  }

  encryptRtp({ header, payload }: RtpPacket): Buffer {
    const { sequenceNumber } = header;
    this.rtpIndex = estimatePacketIndex(sequenceNumber, this.rtpIndex ?? sequenceNumber);
    return this.cipher.encryptRtp(header, payload, getRolloverCount(this.rtpIndex));
  }

  encryptRtcp(data: Buffer): Buffer {
    return this.cipher.encryptRTCP(data, this.rtcpIndex++);
  }
}

/** Decrypts what was sent under one key. Its methods throw for a forged or replayed packet. */
export class SrtpReceiver {
  private readonly cipher: Cipher;
  private readonly rtpWindows = new Map<number, ReplayWindow>();
  private readonly rtcpWindows = new Map<number, ReplayWindow>();

  constructor(readonly keyingMaterial: Buffer) {
    this.cipher = createCipher(keyingMaterial);
  }

  decryptRtp(data: Buffer): Buffer {
    // werift-rtp takes quadratic time in the claimed size, even past the end of the packet.
    if (!hasValidRtpHeaderSize(data)) {
      throw new Error(`Invalid RTP header size in a packet of ${data.length} bytes`);
    }
    const header = RtpHeader.deSerialize(data);
    const { ssrc, sequenceNumber } = header;
    const highestIndex = this.rtpWindows.get(ssrc)?.highestIndex ?? sequenceNumber;
    const index = estimatePacketIndex(sequenceNumber, highestIndex);
    const [plainData] = this.cipher.decryptRtp(data, getRolloverCount(index), header);
    recordPacket(this.rtpWindows, ssrc, index);
    return plainData;
  }

  decryptRtcp(data: Buffer): Buffer {
    const [plainData] = this.cipher.decryptRTCP(data);
    const index = data.readUInt32BE(data.length - SRTCP_TRAILER_BYTES) & SRTCP_INDEX_MASK;
    recordPacket(this.rtcpWindows, data.readUInt32BE(RTCP_SSRC_OFFSET), index);
    return plainData;
  }
}

/** Called only for an authentic packet, so that a forged one cannot move the window. */
function recordPacket(windows: Map<number, ReplayWindow>, ssrc: number, index: number): void {
  const replayWindow = windows.get(ssrc) ?? new ReplayWindow(index);
  if (!replayWindow.isNewIndex(index)) {
    throw new Error(`index=${index} of ssrc=${ssrc} is a replay`);
  }
  if (!windows.has(ssrc) && windows.size >= MAX_STREAM_COUNT) {
    throw new Error(`ssrc=${ssrc} exceeds the limit of ${MAX_STREAM_COUNT} streams per key`);
  }
  replayWindow.recordIndex(index);
  windows.set(ssrc, replayWindow);
}
