// A worker thread does not inherit its parent's TypeScript loader. The production build emits the
// compiled encode-voice.ts under this file's name instead.
import { register } from 'tsx/esm/api';
// This large package loads before register(), because the loader takes a second to scan it.
import '@mediabunny/aac-encoder';

register();

export const { encodeVoice } = await import('./encode-voice.ts');
