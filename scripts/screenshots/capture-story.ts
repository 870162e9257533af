import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import type { ScreenshotOptions } from './options';

const RENDER_TIMEOUT_MS = 15_000;
const FRAME_INTERVAL_MS = 120;
const MAX_FRAME_COUNT = 8;
const BLANK_URL = 'about:blank';

/** Writes one PNG per colour scheme, and returns the errors that the story logged or threw. */
export async function captureStory(
  page: Page,
  storyId: string,
  { colorSchemes, fontScale, outputDirectory }: ScreenshotOptions,
): Promise<string[]> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  try {
    await openStory(page, storyId, fontScale);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${storyId.replaceAll('/', '.')}.${colorScheme}.png`;
      await writeFile(path.join(outputDirectory, fileName), await captureStableFrame(page));
    }
  } catch (error) {
    errors.push(String(error));
  }
  page.removeAllListeners('pageerror').removeAllListeners('console');
  // A story that throws unmounts the page's React tree, so the next story needs a full load.
  if (errors.length > 0) await page.goto(BLANK_URL);
  return errors;
}

/** Only a page's first story loads the bundle, which takes longer than a capture. */
async function openStory(page: Page, storyId: string, fontScale: number): Promise<void> {
  const url = `/?view=screen&fontScale=${fontScale}&story=${encodeURIComponent(storyId)}`;
  if (page.url() === BLANK_URL) {
    await page.goto(url);
  } else {
    await page.evaluate(
      `history.replaceState(null, '', '${url}'); dispatchEvent(new PopStateEvent('popstate'))`,
    );
  }
  await page.locator(`.story[id="${storyId}"]`).waitFor({ timeout: RENDER_TIMEOUT_MS });

  // A sheet stays off screen until it has measured itself, which would pass for a stable frame.
  for (const heading of await page.getByRole('dialog').getByRole('heading').first().all()) {
    await expect(heading).toBeInViewport({ timeout: RENDER_TIMEOUT_MS });
  }
}

/** Lists and sheets lay out over several frames, so this captures until two frames are equal. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await setTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}
