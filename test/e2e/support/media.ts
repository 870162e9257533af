import { startTestMediaServer } from '../../support/test-media-server';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

interface MediaFixtures {
  /** Signs a new device in, whose microphone sends a tone of `toneHz`. */
  openTonePhone: (displayName: string, toneHz: number) => Promise<Phone>;
}

export const test = base.extend<MediaFixtures, { mediaServer: void }>({
  mediaServer: [
    async ({ server }, provideFixture) => {
      const mediaServer = await startTestMediaServer(server);
      await provideFixture();
      await mediaServer.stop();
    },
    { scope: 'worker', auto: true },
  ],

  async openTonePhone({ openSignedInPhone }, provideFixture) {
    await provideFixture(async (displayName, toneHz) => {
      const phone = await openSignedInPhone(displayName);
      await phone.page.getByLabel('Tone sent').selectOption(String(toneHz));
      return phone;
    });
  },
});

/** Waits until the decoded audio that `phone` plays has exactly `tonesHz`, in ascending order. */
export async function expectHeardTones(phone: Phone, tonesHz: number[]) {
  const expectedText = tonesHz.map((toneHz) => `${toneHz} Hz`).join(', ') || 'None';
  await expect(phone.page.getByLabel('Tones heard')).toHaveText(expectedText);
}

export { expect };
