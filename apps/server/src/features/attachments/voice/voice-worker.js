// A worker thread does not inherit its parent's TypeScript loader. The production build emits the
// compiled encode-voice.ts under this file's name instead.
import { tsImport } from 'tsx/esm/api';

export const { encodeVoice } = await tsImport('./encode-voice.ts', import.meta.url);
