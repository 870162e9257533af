import type { KeyObject } from 'node:crypto';
import { deriveKey } from './derive-key';

/** The keys that the server and its media servers derive from `MEDIA_SECRET`. */
export type MediaKeys = Record<'roomToken' | 'mediaServerToken', KeyObject>;

export function deriveMediaKeys(mediaSecret: string): MediaKeys {
  return {
    roomToken: deriveKey(mediaSecret, 'roomToken'),
    mediaServerToken: deriveKey(mediaSecret, 'mediaServerToken'),
  };
}
