import type { Clock } from '@all-one/common';
import { type AudioPacket, FRAME_SAMPLE_COUNT, PacketRewriter } from '@all-one/node-media';
import { type Codec, type CodecName, createCodec, TIMESTAMP_RATE_HZ } from './codecs';
import { FrameGenerator } from './frame-generator';
import { Transcoder } from './transcoder';

/** A shorter pause in the input is jitter or loss, which the receiver handles itself. */
export const SILENCE_DELAY_MS = 200;

export interface InputPacket extends AudioPacket {
  codecName: CodecName;
  /** Identifies one run of packets whose sequence numbers only increase. */
  sourceKey: object;
}

export interface AudioOutput {
  getCodecName(): CodecName;
  sendPacket(packet: AudioPacket): void;
}

/** A run of input that continues in the output without a change of timing or codec. */
interface Segment {
  latestPacket: InputPacket;
  outputCodecName: CodecName;
  transcoder: Transcoder | null;
}

/** A PBX that switches to music on hold keeps its SSRC, but its timestamps jump. */
function isContinuation(previous: InputPacket, packet: InputPacket): boolean {
  const elapsedTicks = (packet.timestamp - previous.timestamp) >>> 0;
  return (
    packet.sourceKey === previous.sourceKey &&
    packet.codecName === previous.codecName &&
    elapsedTicks < TIMESTAMP_RATE_HZ
  );
}

/** One direction of a call. Joins received audio, tones and silence into one RTP stream. */
export class AudioRelay {
  private readonly rewriter = new PacketRewriter();
  private readonly generator: FrameGenerator;
  private readonly codecs: Partial<Record<CodecName, Codec>> = {};
  private segment: Segment | null = null;
  private generatedRun: { frameCount: number } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly output: AudioOutput,
  ) {
    this.generator = new FrameGenerator(clock, (samples) => this.sendGeneratedFrame(samples));
  }

  /** Sends silence from now on whenever there is no input, so that the stream never pauses. */
  startSilence(): void {
    this.generator.start();
  }

  /** The tone replaces the input while it plays. Silence follows, as after `startSilence`. */
  playTone(samples: Int16Array): void {
    this.generator.playTone(samples);
  }

  stop(): void {
    this.generator.stop();
  }

  relayPacket(packet: InputPacket): void {
    if (this.generator.isPlayingTone()) return;
    this.generator.delayNextFrame(SILENCE_DELAY_MS);
    this.generatedRun = null;

    const segment = this.selectSegment(packet);
    segment.latestPacket = packet;
    for (const outputPacket of segment.transcoder?.transcodePacket(packet) ?? [packet]) {
      this.sendPacket(segment, outputPacket);
    }
  }

  private selectSegment(packet: InputPacket): Segment {
    const { segment } = this;
    const outputCodecName = this.output.getCodecName();
    const hasSameOutput = segment?.outputCodecName === outputCodecName;
    if (hasSameOutput && isContinuation(segment.latestPacket, packet)) return segment;

    const transcoder =
      packet.codecName === outputCodecName
        ? null
        : new Transcoder(this.getCodec(packet.codecName), this.getCodec(outputCodecName));
    this.segment = { latestPacket: packet, outputCodecName, transcoder };
    return this.segment;
  }

  private sendGeneratedFrame(samples: Int16Array): void {
    this.segment = null;
    this.generatedRun ??= { frameCount: 0 };
    const frameIndex = this.generatedRun.frameCount++;
    this.sendPacket(this.generatedRun, {
      sequenceNumber: frameIndex & 0xffff,
      timestamp: (frameIndex * FRAME_SAMPLE_COUNT) >>> 0,
      marker: false,
      payload: this.getCodec(this.output.getCodecName()).encodeFrame(samples),
    });
  }

  private sendPacket(sourceKey: object, packet: AudioPacket): void {
    const rewritten = this.rewriter.rewritePacket(sourceKey, packet, this.clock.getMonotonicTime());
    if (rewritten) this.output.sendPacket(rewritten);
  }

  private getCodec(name: CodecName): Codec {
    return (this.codecs[name] ??= createCodec(name));
  }
}
