import { Chat } from './chat';
import { expect } from './fixtures';
import type { Phone } from './phone';

/** A chat's walkie-talkie on one phone. */
export class PushToTalkChat extends Chat {
  readonly talkButton = this.phone.screen.getByTestId('talk-button');
  readonly voiceMessages = this.timeline.getByRole('article', { name: 'Voice message' });

  async setButtonHeld(isHeld: boolean) {
    await this.phone.page.getByRole('switch', { name: 'Hold the talk button' }).setChecked(isHeld);
  }

  /** Releases the button once the hold is too long to be discarded as a tap. */
  async finishHold() {
    await expect(this.phone.screen.getByRole('timer')).not.toHaveText('0:00');
    await this.setButtonHeld(false);
  }

  /** Sends each tone in turn from the ready cue on, timed in the page so that load cannot skew it. */
  async transmitTones(tones: { toneHz: number; durationMs: number }[]) {
    const { page } = this.phone;
    await expect(this.talkButton).toBeVisible();
    await page.getByLabel('Tone sent').selectOption(String(tones[0].toneHz));
    const select = await page.getByLabel('Tone sent').elementHandle();
    const holdSwitch = await page
      .getByRole('switch', { name: 'Hold the talk button' })
      .elementHandle();

    await page.evaluate(
      async ({ select, holdSwitch, tones }) => {
        const sleepFor = (delayMs: number) =>
          new Promise((resolve) => setTimeout(resolve, delayMs));
        const screen = document.querySelector('iframe').contentDocument.body;
        holdSwitch.click();
        const deadline = Date.now() + 10_000;
        while (!/Live|Recording/.test(screen.textContent) && Date.now() < deadline) {
          await sleepFor(10);
        }
        for (const { toneHz, durationMs } of tones) {
          select.value = toneHz;
          select.dispatchEvent(new Event('change', { bubbles: true }));
          await sleepFor(durationMs);
        }
        holdSwitch.click();
      },
      { select, holdSwitch, tones },
    );
  }
}

/** Returns a function that lists the tones that `phone` has played alone since this call. */
export async function recordHeardTones(phone: Phone) {
  const tones = await phone.page.getByLabel('Tones heard').evaluateHandle((output) => {
    const tonesHz = new Set<number>();
    new MutationObserver(() => {
      if (/^\d+ Hz$/.test(output.textContent)) tonesHz.add(parseInt(output.textContent));
    }).observe(output, { subtree: true, childList: true, characterData: true });
    return tonesHz;
  });
  return () => tones.evaluate((tonesHz) => [...tonesHz]);
}
