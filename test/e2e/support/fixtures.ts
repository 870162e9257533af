import { systemWallClock } from '@all-one/node-service';
import { test as base, expect } from '@playwright/test';
import { adaptAppForPreview } from '../../../dev/adapt-app-for-preview';
import type { FakeAmazon } from '../../../dev/fakes/amazon/fake-amazon';
import { attachFakeAmazon } from '../../support/test-assistant';
import { startTestServer, type TestServer } from '../../support/test-server';
import { PagePool } from './page-pool';
import { createPeer } from './peer';
import { Phone } from './phone';

interface Fixtures {
  /** The control server that the panel of each phone uses, if any. */
  controlUrl: string | null;
  /** Opens the app on a new device. */
  openPhone: () => Promise<Phone>;
  /** Creates an account with a profile, and signs a new device in to it. */
  openSignedInPhone: (displayName: string) => Promise<Phone>;
}

/** Declare no others: Playwright starts a new worker and browser for each set of them. */
interface WorkerFixtures {
  server: TestServer;
  amazon: FakeAmazon;
  pagePool: PagePool;
}

/** The preview keeps separate storage for each device id, so a reused page starts empty. */
let deviceCount = 0;

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [
    async ({}, provideFixture) => {
      const server = await startTestServer({
        clock: systemWallClock,
        extendApp: adaptAppForPreview,
      });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  amazon: [
    async ({ server }, provideFixture) => {
      const amazon = await attachFakeAmazon(server);
      await provideFixture(amazon);
      await amazon.stop();
    },
    { scope: 'worker', auto: true },
  ],

  pagePool: [
    ({ browser }, provideFixture) => provideFixture(new PagePool(browser)),
    { scope: 'worker' },
  ],

  controlUrl: null,

  async openPhone({ controlUrl, pagePool, reducedMotion, server }, provideFixture) {
    const pages = [];
    const pageErrors = [];
    await provideFixture(async () => {
      const page = await pagePool.acquirePage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      const query = new URLSearchParams({ serverUrl: server.url, deviceId: String(++deviceCount) });
      if (controlUrl) query.set('controlUrl', controlUrl);
      await page.emulateMedia({ reducedMotion });
      await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
      return new Phone(page, server);
    });
    await Promise.all(pages.map((page) => pagePool.releasePage(page)));
    expect(pageErrors).toEqual([]);
  },

  async openSignedInPhone({ openPhone, server }, provideFixture) {
    await provideFixture(async (displayName) => {
      const phone = await openPhone();
      phone.user = await createPeer(server, displayName);
      await phone.user.executeCommand({
        type: 'presence.update',
        isActive: false,
        conversationId: null,
      });
      await phone.signIn(phone.user.email);
      await expect(phone.screen.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
      return phone;
    });
  },
});

export { expect };
