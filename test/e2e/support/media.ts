import { startTestMediaServer } from '../../support/test-media-server';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

interface MediaFixtures {
  mediaServer: void;
  /** Signs a new device in, whose microphone sends a tone of `toneHz`. */
  openTonePhone: (displayName: string, toneHz: number) => Promise<Phone>;
}

export const test = base.extend<MediaFixtures>({
  // A call and a transmission animate without end, which a browser without a GPU draws slowly.
  reducedMotion: 'reduce',

  mediaServer: [
    async ({ server }, provideFixture) => {
      const mediaServer = await startTestMediaServer(server);
      await provideFixture();
      await mediaServer.stop();
    },
    { auto: true },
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
