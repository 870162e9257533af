import { Chat, createConversation } from './chat';
import { test as base, expectHeardTones } from './media';
import type { Phone } from './phone';

export const ALEX_HZ = 400;
export const MAYA_HZ = 700;
export const JONAS_HZ = 1000;

interface TwoPhones {
  alex: Phone;
  maya: Phone;
}

interface CallFixtures {
  /** Alex has their chat open. Maya is at the chat list. */
  phones: TwoPhones;
  /** Alex has called, Maya has accepted, and Maya hears Alex. */
  liveCall: TwoPhones;
}

export const test = base.extend<CallFixtures>({
  async phones({ openTonePhone }, provideFixture) {
    const alex = await openTonePhone('Alex Novak', ALEX_HZ);
    const maya = await openTonePhone('Maya Lind', MAYA_HZ);
    await maya.user.sendMessage(await createConversation(alex.user, maya.user));
    await new Chat(alex, 'Maya Lind').open();
    await provideFixture({ alex, maya });
  },

  async liveCall({ phones }, provideFixture) {
    await phones.alex.getButton('Call').click();
    await phones.maya.getButton('Accept').click();
    await expectHeardTones(phones.maya, [ALEX_HZ]);
    await provideFixture(phones);
  },
});

export function getCallScreen(phone: Phone) {
  return phone.screen.getByRole('dialog', { name: 'Call', exact: true });
}

export function getMuteSwitch(phone: Phone) {
  return getCallScreen(phone).getByRole('switch', { name: 'Mute' });
}
