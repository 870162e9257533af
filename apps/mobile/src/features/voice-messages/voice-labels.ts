import type { MessageVoice } from '@all-one/client';
import { SECOND_MS } from '@all-one/protocol';
import { formatDuration } from '../../ui/duration-format';

export function formatVoiceDuration(durationMs: number): string {
  return formatDuration(Math.max(1, Math.round(durationMs / SECOND_MS)));
}

export function formatElapsedTime(elapsedMs: number): string {
  return formatDuration(Math.floor(elapsedMs / SECOND_MS));
}

export function getVoiceLabel({ durationMs }: MessageVoice): string {
  return `Voice message · ${formatVoiceDuration(durationMs)}`;
}
