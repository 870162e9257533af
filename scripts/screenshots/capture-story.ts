import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { BrowserContext, Page } from '@playwright/test';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const RENDER_TIMEOUT_MS = 15_000;
const FRAME_INTERVAL_MS = 120;
const MAX_FRAME_COUNT = 8;

/** Writes one PNG per colour scheme, and returns the errors that the story logged or threw. */
export async function captureStory(
  context: BrowserContext,
  storyId: string,
  outputDirectory: string,
): Promise<string[]> {
  const errors: string[] = [];
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  try {
    await page.goto(`/?view=screen&story=${encodeURIComponent(storyId)}`);
    await page.locator('.story').waitFor({ timeout: RENDER_TIMEOUT_MS });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${storyId.replaceAll('/', '.')}.${colorScheme}.png`;
      await writeFile(path.join(outputDirectory, fileName), await captureStableFrame(page));
    }
  } catch (error) {
    errors.push(String(error));
  }
  await page.close();
  return errors;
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
