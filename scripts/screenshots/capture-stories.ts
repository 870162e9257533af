import { mkdir } from 'node:fs/promises';
import { STORY_TIME_MS } from '@all-one/mobile/src/ui/story';
import { chromium, type Browser, type BrowserContext } from '@playwright/test';
import { CHROMIUM_FLAGS } from '../chromium-flags';
import { findChromium } from '../find-chromium';
import { captureStory } from './capture-story';
import { listStoryIds } from './list-story-ids';
import type { ScreenshotOptions } from './options';

const CONCURRENT_PAGE_COUNT = 3;
/** A development server builds its bundle during the first navigation. */
const NAVIGATION_TIMEOUT_MS = 180_000;

/** Captures the matching stories, and returns one line per error. */
export async function captureStories(
  previewUrl: string,
  options: ScreenshotOptions,
): Promise<string[]> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_FLAGS, '--font-render-hinting=none'],
  });
  try {
    const context = await createPhoneContext(browser, previewUrl, options);
    const storyIds = await listStoryIds(context, options.filters);
    if (storyIds.length === 0) return [`No story id matches filters=${options.filters.join(',')}`];

    console.log(`Capturing ${storyIds.length} stories into ${options.outputDirectory}`);
    await mkdir(options.outputDirectory, { recursive: true });
    const errorLines: string[] = [];
    // The workers share one iterator, so each story goes to exactly one of them.
    const queue = storyIds.values();
    const workers = Array.from({ length: CONCURRENT_PAGE_COUNT }, async () => {
      const page = await context.newPage();
      for (const storyId of queue) {
        const errors = await captureStory(page, storyId, options);
        errorLines.push(...errors.map((error) => `${storyId}: ${error}`));
      }
    });
    await Promise.all(workers);
    return errorLines;
  } finally {
    await browser.close();
  }
}

async function createPhoneContext(
  browser: Browser,
  previewUrl: string,
  { viewport, pixelRatio }: ScreenshotOptions,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport,
    deviceScaleFactor: pixelRatio,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  await context.clock.setFixedTime(STORY_TIME_MS);
  return context;
}
