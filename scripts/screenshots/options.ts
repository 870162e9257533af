import { parseArgs } from 'node:util';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

type ColorScheme = 'light' | 'dark';

export interface ScreenshotOptions {
  /** A story is captured if its id contains any of these, in any letter case. Empty means all. */
  filters: string[];
  viewport: { width: number; height: number };
  pixelRatio: number;
  fontScale: number;
  colorSchemes: ColorScheme[];
  outputDirectory: string;
  /** A preview that is already running. Without it, the script exports and serves its own. */
  previewUrl: string | undefined;
}

/**
 * Parses `[filter...] [--width 320] [--font-scale 2] [--theme dark] [--pixel-ratio 1]
 * [--output <directory>] [--url <preview URL>]`.
 */
export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: String(PHONE_WIDTH) },
      'font-scale': { type: 'string', default: '1' },
      'pixel-ratio': { type: 'string', default: '2' },
      theme: { type: 'string' },
      output: { type: 'string', default: 'screenshots' },
      url: { type: 'string' },
    },
  });
  const width = Math.ceil(parsePositiveNumber('--width', values.width));
  return {
    filters: positionals,
    viewport: { width, height: Math.round((width * PHONE_HEIGHT) / PHONE_WIDTH) },
    pixelRatio: parsePositiveNumber('--pixel-ratio', values['pixel-ratio']),
    fontScale: parsePositiveNumber('--font-scale', values['font-scale']),
    colorSchemes: parseColorSchemes(values.theme),
    outputDirectory: values.output,
    previewUrl: values.url,
  };
}

function parsePositiveNumber(optionName: string, text: string): number {
  const value = Number(text);
  if (Number.isFinite(value) && value > 0) return value;
  throw new Error(`${optionName} must be a positive number; received "${text}"`);
}

function parseColorSchemes(theme: string | undefined): ColorScheme[] {
  if (theme === undefined) return ['light', 'dark'];
  if (theme === 'light' || theme === 'dark') return [theme];
  throw new Error(`--theme must be light or dark; received "${theme}"`);
}
