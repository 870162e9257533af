import type { MessageVoice } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { formatCallDuration } from '../calls/call-duration';

export function formatVoiceDuration(durationMs: number): string {
  return formatCallDuration(Math.max(1, Math.round(durationMs / SECOND_MS)));
}

export function formatElapsedTime(elapsedMs: number): string {
  return formatCallDuration(Math.floor(elapsedMs / SECOND_MS));
}

export function getVoiceLabel({ durationMs }: MessageVoice): string {
  return `Voice message · ${formatVoiceDuration(durationMs)}`;
}
