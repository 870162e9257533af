import { systemClock } from '@all-one/common';
import { createLogger } from '@all-one/node-service';
import { environmentSchema } from '@all-one/sip-gateway/config';
import { startSipGateway } from '@all-one/sip-gateway/start-sip-gateway';
import type { Locator, Page } from '@playwright/test';
import { startControlServer } from '../../../dev/control-server';
import { DeskPhone } from '../../../dev/desk-phone/desk-phone';
import { createGatewayEnvironment } from '../../support/sip-gateway-environment';
import { test as base } from './media';

/** The "Desk phone" section of the preview's panel. */
class DeskPhonePanel {
  readonly section: Locator;

  constructor(page: Page) {
    this.section = page.getByRole('region', { name: 'Desk phone' });
  }

  getOutput(name: 'Status' | 'Earpiece' | 'Walkie-talkie') {
    return this.section.getByRole('status', { name });
  }

  async pressButton(name: string) {
    await this.section.getByRole('button', { name, exact: true }).click();
  }

  async enterCredentials({ sipUsername, password }) {
    await this.section.getByLabel('Username').fill(sipUsername);
    await this.section.getByLabel('Password').fill(password);
  }

  async dialNumber(phoneNumber: string) {
    await this.section.getByLabel('Number').fill(phoneNumber);
    await this.pressButton('Dial');
  }
}

export const test = base.extend<{ deskPhone: DeskPhonePanel }>({
  async deskPhone({ amazon, server, page }, provideFixture) {
    const environment = await createGatewayEnvironment(server.url, server.config.SIP_SECRET);
    const config = environmentSchema.parse(environment);
    const gateway = await startSipGateway({
      config,
      logger: createLogger('warn'),
      clock: systemClock,
    });
    const address = { address: config.SIP_HOST, port: config.SIP_PORT };
    const deskPhone = new DeskPhone(address, { sipUsername: '', password: '' }, []);
    const controlServer = await startControlServer(amazon, server.smtp, deskPhone, 0);
    await page.goto(
      `${process.env.PREVIEW_URL}/?serverUrl=${server.url}&controlUrl=${controlServer.url}`,
    );

    await provideFixture(new DeskPhonePanel(page));

    await gateway.stop();
    await controlServer.stop();
  },
});
