// Loads the TypeScript source in a worker thread. The production build replaces this file with the
// compiled speech-tasks.ts.
import { tsImport } from 'tsx/esm/api';

export const { runFlite, summarizeMp3 } = await tsImport('./speech-tasks.ts', import.meta.url);
