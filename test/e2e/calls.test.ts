import { MAX_CALL_PARTICIPANTS } from '@all-one/protocol';
import { createTestUsers } from '../support/test-user';
import { ALEX_HZ, getCallScreen, getMuteSwitch, JONAS_HZ, MAYA_HZ, test } from './support/calls';
import { Chat } from './support/chat';
import { startConversation } from './support/contacts';
import { expect, expectHeardTones } from './support/media';

const NETWORK_GAP_MS = 5000;

test('in a direct call, each person hears only the other', async ({ liveCall: { alex, maya } }) => {
  await expectHeardTones(alex, [MAYA_HZ]);
  await expectHeardTones(maya, [ALEX_HZ]);
});

test('in a group call, each person hears only the other two', async ({ openTonePhone }) => {
  const alex = await openTonePhone('Alex Novak', ALEX_HZ);
  const maya = await openTonePhone('Maya Lind', MAYA_HZ);
  const jonas = await openTonePhone('Jonas Okafor', JONAS_HZ);
  await startConversation(alex.user, [maya.user, jonas.user], 'Trail crew');
  await new Chat(alex, 'Trail crew').open();

  await alex.getButton('Call').click();
  await maya.getButton('Accept').click();
  await jonas.getButton('Accept').click();

  await expectHeardTones(alex, [MAYA_HZ, JONAS_HZ]);
  await expectHeardTones(maya, [ALEX_HZ, JONAS_HZ]);
  await expectHeardTones(jonas, [ALEX_HZ, MAYA_HZ]);
});

test('the ninth joiner sees that the call is full', async ({ openSignedInPhone, server }) => {
  const phone = await openSignedInPhone('Alex Novak');
  const members = await createTestUsers(server, MAX_CALL_PARTICIPANTS);
  const conversationId = await startConversation(phone.user, members, 'Trail crew');
  await Promise.all(
    members.map((member) => member.callApi('POST', `/v1/conversations/${conversationId}/calls`)),
  );

  await phone.getButton('Accept').click();

  await expect(getCallScreen(phone)).toContainText('Call is full');
});

test('mute silences one direction', async ({ liveCall: { alex, maya } }) => {
  await getMuteSwitch(alex).click();

  await expectHeardTones(maya, []);
  await expectHeardTones(alex, [MAYA_HZ]);
});

test('a call resumes after a network gap, still muted', async ({ liveCall: { alex, maya } }) => {
  await getMuteSwitch(maya).click();

  await maya.setAirplaneMode(true);
  await maya.page.waitForTimeout(NETWORK_GAP_MS);
  await expect(getCallScreen(alex)).toContainText('Reconnecting…');
  await expect(getCallScreen(maya)).toContainText('Reconnecting…');
  await expectHeardTones(maya, []);
  await maya.setAirplaneMode(false);

  await expectHeardTones(maya, [ALEX_HZ]);
  await expect(getCallScreen(alex)).toContainText('Their microphone is off');
  await expectHeardTones(alex, []);
});

test('the caller sees that a call was declined', async ({ phones: { alex, maya } }) => {
  await alex.getButton('Call').click();

  await maya.getButton('Decline').click();

  await expect(getCallScreen(alex)).toContainText('Call declined');
});

test('answering on one device stops the other', async ({ phones: { alex, maya }, openPhone }) => {
  const tablet = await openPhone();
  await tablet.signIn(maya.user.email);
  await alex.getButton('Call').click();
  await expect(maya.getButton('Accept')).toBeVisible();

  await tablet.getButton('Accept').click();

  await expect(getCallScreen(maya)).toBeHidden();
  await expectHeardTones(tablet, [ALEX_HZ]);
});

test('a denied microphone starts no call', async ({ phones: { alex } }) => {
  await alex.page.getByRole('switch', { name: 'Microphone permission' }).uncheck();

  await alex.getButton('Call').click();

  await expect(alex.getButton('Open Settings')).toBeVisible();
  expect(await alex.user.callApi('GET', '/v1/calls')).toEqual({ calls: [] });
});
