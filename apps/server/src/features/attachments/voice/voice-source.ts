import {
  MAX_ASSISTANT_SPEECH_DURATION_MS,
  MAX_TRANSMISSION_DURATION_MS,
  type RecordedPacket,
} from '@all-one/protocol';

export type VoiceSource =
  | { format: 'opus'; packets: RecordedPacket[] }
  | { format: 'wav'; content: Uint8Array; isAssistantRequest?: boolean };

export function isAssistantRequest(source: VoiceSource): boolean {
  return source.format === 'wav' && source.isAssistantRequest === true;
}

export function getMaxDurationMs(source: VoiceSource): number {
  return isAssistantRequest(source)
    ? MAX_ASSISTANT_SPEECH_DURATION_MS
    : MAX_TRANSMISSION_DURATION_MS;
}
