import { parseArgs } from 'node:util';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

export interface ScreenshotOptions {
  /** A story is captured if its id contains any of these, in any letter case. Empty means all. */
  filters: string[];
  viewport: { width: number; height: number };
  outputDirectory: string;
  /** A preview that is already running. Without it, the script exports and serves its own. */
  previewUrl: string | undefined;
}

/** Parses `[filter...] [--width 320] [--output <directory>] [--url <preview URL>]`. */
export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: String(PHONE_WIDTH) },
      output: { type: 'string', default: 'screenshots' },
      url: { type: 'string' },
    },
  });
  const width = Number(values.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new Error(`--width must be a positive integer; received "${values.width}"`);
  }
  return {
    filters: positionals,
    viewport: { width, height: Math.round((width * PHONE_HEIGHT) / PHONE_WIDTH) },
    outputDirectory: values.output,
    previewUrl: values.url,
  };
}
