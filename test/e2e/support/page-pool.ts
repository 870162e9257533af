import type { Browser, Page } from '@playwright/test';

/** A used page starts the app in half the time, because its process has compiled the bundle. */
export class PagePool {
  private readonly idlePages: Page[] = [];

  constructor(private readonly browser: Browser) {}

  async acquirePage() {
    return this.idlePages.pop() ?? this.browser.newPage();
  }

  async releasePage(page: Page) {
    page.removeAllListeners('pageerror');
    // Behind a tab that it has opened, the page would get no animation frames.
    const openedTabs = page
      .context()
      .pages()
      .filter((tab) => tab !== page);
    await Promise.all(openedTabs.map((tab) => tab.close()));
    await page.goto(`${process.env.PREVIEW_URL}/blank.html`);
    await page.mouse.move(0, 0);
    this.idlePages.push(page);
  }
}
