import { systemClock } from '@all-one/server/infrastructure/clock';
import { test as base, expect } from '@playwright/test';
import { adaptAppForPreview } from '../../../dev/adapt-app-for-preview';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createTestUser } from '../../support/test-user';
import { Phone } from './phone';

interface Fixtures {
  /** Opens the app on a new device. */
  openPhone: () => Promise<Phone>;
  /** Creates an account with a profile, and signs a new device in to it. */
  openSignedInPhone: (displayName: string) => Promise<Phone>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provideFixture) => {
      const server = await startTestServer({ clock: systemClock, extendApp: adaptAppForPreview });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async openPhone({ browser, server }, provideFixture) {
    const pages = [];
    const pageErrors = [];
    await provideFixture(async () => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(`${process.env.PREVIEW_URL}/?serverUrl=${server.url}`);
      return new Phone(page, server);
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors).toEqual([]);
  },

  async openSignedInPhone({ openPhone, server }, provideFixture) {
    await provideFixture(async (displayName) => {
      const phone = await openPhone();
      phone.user = await createTestUser(server);
      await phone.user.callApi('PATCH', '/v1/me', { displayName });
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
