import { acceptConversation } from '../support/test-conversations';
import { startConversation } from './support/contacts';
import { test as base, expect, expectHeardTones } from './support/media';
import { PushToTalkChat, recordHeardTones } from './support/push-to-talk';

const [ALEX_TONE_HZ, MAYA_TONE_HZ, OMAR_TONE_HZ] = [550, 850, 1150];
const MEMBERS = [
  ['Alex Novak', ALEX_TONE_HZ],
  ['Maya Lind', MAYA_TONE_HZ],
  ['Omar Haddad', OMAR_TONE_HZ],
] as const;

const test = base.extend<{ createGroupChats: (memberCount: number) => Promise<PushToTalkChat[]> }>({
  /** Signs the members in. The first, Alex, has the group open, and the others are at Chats. */
  async createGroupChats({ openTonePhone }, provideFixture) {
    await provideFixture(async (memberCount) => {
      const phones = await Promise.all(
        MEMBERS.slice(0, memberCount).map(([name, toneHz]) => openTonePhone(name, toneHz)),
      );
      const [owner, ...members] = phones.map((phone) => phone.user);
      const conversationId = await startConversation(owner, members, 'Trail crew');
      await Promise.all(members.map((member) => acceptConversation(member, conversationId)));
      const chats = phones.map((phone) => new PushToTalkChat(phone, 'Trail crew'));
      await chats[0].open();
      return chats;
    });
  },
});

test('acceptance 8: the online members of a group hear a hold live', async ({
  createGroupChats,
}) => {
  const [alex, maya, omar] = await createGroupChats(3);
  await maya.open();

  await alex.setButtonHeld(true);

  await expectHeardTones(maya.phone, [ALEX_TONE_HZ]);
  await expectHeardTones(omar.phone, [ALEX_TONE_HZ]);
  await expect(alex.phone.screen.getByText('Live · 2 listening')).toBeVisible();
});

test('acceptance 8: a hold of 5 s becomes a voice message of about 5 s', async ({
  createGroupChats,
}) => {
  const [alex, maya] = await createGroupChats(2);
  await maya.open();

  await alex.transmitTones([{ toneHz: ALEX_TONE_HZ, durationMs: 5000 }]);

  await expect(maya.voiceMessages).toHaveAccessibleName(/Voice message · 0:0[4-6], Not played/);
  await expectHeardTones(maya.phone, []);
  await maya.phone.getButton('Play').click();
  await expectHeardTones(maya.phone, [ALEX_TONE_HZ]);
});

test('acceptance 9: a second presser sees who is talking, and sends no audio', async ({
  createGroupChats,
}) => {
  const [alex, maya, omar] = await createGroupChats(3);
  await maya.open();
  const listHeardTones = await recordHeardTones(omar.phone);
  await alex.setButtonHeld(true);
  await expectHeardTones(maya.phone, [ALEX_TONE_HZ]);

  await maya.setButtonHeld(true);

  await expect(maya.phone.screen.getByRole('alert')).toContainText('Alex is talking');
  await expectHeardTones(omar.phone, [ALEX_TONE_HZ]);
  await alex.finishHold();
  await expect(maya.voiceMessages).toHaveAccessibleName(/^Alex Novak/);
  expect(await listHeardTones()).toEqual([ALEX_TONE_HZ]);
});

test('the first and last sounds reach a listener on another screen, and the clip', async ({
  createGroupChats,
}) => {
  const [alex, maya] = await createGroupChats(2);
  const listLiveTones = await recordHeardTones(maya.phone);

  await alex.transmitTones([
    { toneHz: 400, durationMs: 400 },
    { toneHz: 700, durationMs: 4200 },
    { toneHz: 1000, durationMs: 400 },
  ]);

  await expect.poll(listLiveTones).toEqual([400, 700, 1000]);
  await maya.open();
  await expectHeardTones(maya.phone, []);
  const listClipTones = await recordHeardTones(maya.phone);
  await maya.phone.getButton('Play').click();
  await expect.poll(listClipTones).toEqual([400, 700, 1000]);
});

test('an offline hold arrives as a voice message when the network returns', async ({
  createGroupChats,
}) => {
  const [alex, maya] = await createGroupChats(2);
  await alex.phone.setAirplaneMode(true);
  await alex.talkButton.click({ delay: 3000 });
  await expect(alex.voiceMessages).toHaveAccessibleName(/Sending$/);

  await alex.phone.setAirplaneMode(false);

  await maya.open();
  await maya.phone.getButton('Play').click();
  await expectHeardTones(maya.phone, [ALEX_TONE_HZ]);
});
