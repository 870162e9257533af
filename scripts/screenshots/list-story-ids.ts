import type { BrowserContext } from '@playwright/test';

/** Reads the story ids from the preview's panel, and returns those that match `filters`. */
export async function listStoryIds(context: BrowserContext, filters: string[]): Promise<string[]> {
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await page.getByRole('button', { name: 'Show stories' }).click();
  const linkLocator = page.locator('[data-story-id]');
  await linkLocator.first().waitFor({ state: 'attached' });
  const links = await linkLocator.all();
  const storyIds = await Promise.all(links.map((link) => link.getAttribute('data-story-id')));
  await page.close();

  return storyIds
    .filter((storyId) => storyId !== null)
    .filter((storyId) => matchesFilters(storyId, filters));
}

function matchesFilters(storyId: string, filters: string[]): boolean {
  if (filters.length === 0) return true;
  return filters.some((filter) => storyId.toLowerCase().includes(filter.toLowerCase()));
}
