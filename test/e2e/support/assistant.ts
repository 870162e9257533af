import { fastify } from 'fastify';
import { allowPreviewOrigins } from '../../../dev/allow-preview-origins';
import { registerAmazonControls } from '../../../dev/fakes/amazon/amazon-controls';
import { linkAmazonAccount } from '../../support/test-assistant';
import { Chat } from './chat';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

export class AssistantChat extends Chat {
  readonly input = this.phone.screen.getByRole('textbox', { name: 'Ask Alexa' });
  readonly timeReply = this.timeline.getByRole('article', {
    name: /^Alexa, Voice message.*It's \d+:\d\d/,
  });

  constructor(phone: Phone) {
    super(phone, 'Assistant');
  }
}

export function pressConsentButton(phone: Phone, name: 'Allow' | 'Deny') {
  return phone.screen.getByTitle('Web view').contentFrame().getByRole('button', { name }).click();
}

interface AssistantFixtures {
  /** A phone at the chat list, whose panel controls the fake of Amazon. */
  phone: Phone;
  /** The open and empty Assistant chat of that phone. */
  chat: AssistantChat;
}

export const test = base.extend<AssistantFixtures>({
  async controlUrl({ amazon }, provideFixture) {
    const controlApp = fastify({ forceCloseConnections: true });
    allowPreviewOrigins(controlApp);
    registerAmazonControls(controlApp, amazon);
    await provideFixture(await controlApp.listen({ host: '127.0.0.1', port: 0 }));
    await controlApp.close();
  },

  async phone({ openSignedInPhone }, provideFixture) {
    await provideFixture(await openSignedInPhone('Alex Novak'));
  },

  async chat({ phone }, provideFixture) {
    await linkAmazonAccount(phone.user);
    const chat = new AssistantChat(phone);
    await chat.open();
    await provideFixture(chat);
  },
});

export { expect };
