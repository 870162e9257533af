import { DESK_PHONE_TONE_HZ } from '../../dev/fakes/sip-phone/fake-phone-audio';
import { createSipEndpoint, createUserWithSipEndpoint } from '../support/test-sip';
import { createTestUser } from '../support/test-user';
import { getCallScreen, MAYA_HZ } from './support/calls';
import { startConversation } from './support/contacts';
import { test } from './support/desk-phone';
import { expect, expectHeardTones } from './support/media';
import { PushToTalkChat } from './support/push-to-talk';

test('acceptance 10: a desk phone rings a user, and an unknown number is rejected', async ({
  server,
  deskPhone,
  openTonePhone,
}) => {
  const maya = await openTonePhone('Maya Lind', MAYA_HZ);
  await deskPhone.enterCredentials(await createUserWithSipEndpoint(server));
  await deskPhone.pressButton('Register');
  await expect(deskPhone.getOutput('Status')).toHaveText('Registered');

  await deskPhone.dialNumber(maya.user.phoneNumber);

  await expect(getCallScreen(maya).getByRole('heading', { name: 'Front desk' })).toBeVisible();
  await maya.getButton('Accept').click();
  await expectHeardTones(maya, [DESK_PHONE_TONE_HZ]);
  await expect(deskPhone.getOutput('Earpiece')).toHaveText(`${MAYA_HZ} Hz`);
  await maya.getButton('End').click();
  await expect(deskPhone.getOutput('Status')).toHaveText('Call ended');

  await deskPhone.dialNumber('0000 0000');

  await expect(deskPhone.getOutput('Status')).toHaveText('404 Not Found');
});

test("a desk phone listens and talks on a group's walkie-talkie", async ({
  server,
  deskPhone,
  openTonePhone,
}) => {
  const maya = await openTonePhone('Maya Lind', MAYA_HZ);
  const endpoint = await createSipEndpoint(maya.user);
  const member = await createTestUser(server);
  const conversationId = await startConversation(maya.user, [member], 'Warehouse');
  const sipPath = `/v1/conversations/${conversationId}/sip`;
  const { phoneNumber } = await maya.user.callApi('PUT', `${sipPath}/number`);
  await maya.user.callApi('PUT', `${sipPath}/endpoints/${endpoint.id}`);
  const chat = new PushToTalkChat(maya, 'Warehouse');
  await chat.open();
  await deskPhone.enterCredentials(endpoint);

  await deskPhone.dialNumber(phoneNumber);
  await expect(maya.screen.getByText('Front desk is listening')).toBeVisible();

  await deskPhone.pressButton('*');
  await expect(
    maya.screen.getByText('Front desk is talking').filter({ visible: true }),
  ).toBeVisible();
  await expectHeardTones(maya, [DESK_PHONE_TONE_HZ]);
  await deskPhone.pressButton('*');
  await expect(chat.voiceMessages).toHaveCount(1);

  await chat.setButtonHeld(true);
  await expect(deskPhone.getOutput('Earpiece')).toHaveText(`${MAYA_HZ} Hz`);
  await deskPhone.pressButton('*');
  await expect(deskPhone.getOutput('Walkie-talkie')).toHaveText('Busy tone: listening');
});
