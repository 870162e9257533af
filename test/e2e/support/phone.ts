import { expect, type FrameLocator, type Page } from '@playwright/test';
import type { TestServer } from '../../support/test-server';
import type { TestUser } from '../../support/test-user';

/** One device in the preview: the app's screen, and the panel that controls its fake hardware. */
export class Phone {
  readonly screen: FrameLocator;
  /** Another device of the signed-in account, for arranging data through the API. */
  user: TestUser;

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {
    this.screen = page.getByTitle('Phone').contentFrame();
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  async requestCode(email: string) {
    await this.screen.getByRole('textbox', { name: 'Email address' }).fill(email);
    await this.getButton('Continue').click();
    await expect(this.screen.getByLabel('Sign-in code')).toBeAttached();
  }

  async signIn(email: string) {
    await this.requestCode(email);
    await this.screen.getByLabel('Sign-in code').fill(this.server.smtp.getLatestCode(email));
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.getByRole('switch', { name: 'Airplane mode' }).setChecked(isOn);
  }

  async restartApp() {
    await this.page.reload();
  }
}
