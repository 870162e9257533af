import type { Locator } from '@playwright/test';
import { acceptConversation } from '../../support/test-conversations';
import type { TestUser } from '../../support/test-user';
import { startConversation } from './contacts';
import { test as base, expect } from './fixtures';
import { createPeer } from './peer';
import type { Phone } from './phone';

const LONG_PRESS_MS = 900;
const SWIPE_DURATION_MS = 160;
const SWIPE_STEP_COUNT = 10;

/** The chat screen of one conversation on one phone. */
export class Chat {
  readonly input: Locator;
  readonly timeline: Locator;

  constructor(
    readonly phone: Phone,
    private readonly title: string,
  ) {
    this.input = phone.screen.getByRole('textbox', { name: 'Message', exact: true });
    this.timeline = phone.screen.getByTestId('timeline');
  }

  /** Opens the chat from the chat list. */
  async open() {
    await this.phone.getButton(new RegExp(`^${this.title}`)).click();
    await expect(this.phone.getButton('Chat info')).toBeVisible();
  }

  /** Finds a bubble by its own text, not by the text that it quotes. */
  getMessage(text: string) {
    return this.timeline.getByRole('article', { name: `, ${text}, ` });
  }

  getStatus(text: string, status: 'Sending' | 'Sent' | 'Read') {
    return this.getMessage(text).getByRole('img', { name: status, exact: true });
  }

  async sendMessage(text: string) {
    await this.input.fill(text);
    await this.phone.getButton('Send').click();
    await expect(this.getMessage(text)).toBeVisible();
  }

  async openMenu(text: string) {
    await longPress(this.getMessage(text));
  }

  async selectAction(text: string, action: string) {
    await this.openMenu(text);
    await this.phone.screen.getByRole('menuitem', { name: action }).click();
  }

  /** Scrolls by `stepPixels` at a time until `target` is on screen. */
  async scrollUntilVisible(target: Locator, stepPixels: number) {
    await this.timeline.hover();
    await expect(async () => {
      await this.phone.page.mouse.wheel(0, stepPixels);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
  }

  /** The events carry their own times, so that the swipe has a velocity on a slow machine too. */
  async swipe(target: Locator, deltaX: number, deltaY: number) {
    const { page } = this.phone;
    const devTools = await page.context().newCDPSession(page);
    await target.hover();
    const { x, y, width, height } = await target.boundingBox();
    await page.mouse.down();
    const startTime = Date.now();
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      const fraction = step / SWIPE_STEP_COUNT;
      await devTools.send('Input.dispatchMouseEvent', {
        type: 'mouseMoved',
        button: 'left',
        x: x + width / 2 + deltaX * fraction ** 3,
        y: y + height / 2 + deltaY * fraction ** 3,
        timestamp: (startTime + SWIPE_DURATION_MS * fraction) / 1000,
      });
    }
    await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY);
    await page.mouse.up();
    await devTools.detach();
  }
}

export function longPress(target: Locator) {
  return target.click({ delay: LONG_PRESS_MS });
}

export async function createConversation(user: TestUser, peer: TestUser): Promise<string> {
  const conversationId = await startConversation(user, [peer]);
  await acceptConversation(peer, conversationId);
  return conversationId;
}

interface ChatFixtures {
  /** Alex's phone at the chat list. Maya, the peer, acts through the API and has sent nothing. */
  directChat: { chat: Chat; phone: Phone; peer: TestUser; conversationId: string };
  /** Two phones that have their chat open, with Maya's "Hello" in it. */
  openChats: { alex: Chat; maya: Chat; conversationId: string };
}

export const test = base.extend<ChatFixtures>({
  async directChat({ openSignedInPhone, server }, provideFixture) {
    const phone = await openSignedInPhone('Alex Novak');
    const peer = await createPeer(server, 'Maya Lind');
    const conversationId = await createConversation(phone.user, peer);
    await provideFixture({ chat: new Chat(phone, 'Maya Lind'), phone, peer, conversationId });
  },

  async openChats({ openSignedInPhone }, provideFixture) {
    const alex = new Chat(await openSignedInPhone('Alex Novak'), 'Maya Lind');
    const maya = new Chat(await openSignedInPhone('Maya Lind'), 'Alex Novak');
    const conversationId = await createConversation(alex.phone.user, maya.phone.user);
    await maya.phone.user.sendMessage(conversationId, { body: 'Hello' });
    await Promise.all([alex.open(), maya.open()]);
    await provideFixture({ alex, maya, conversationId });
  },
});

export { expect };
