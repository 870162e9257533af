import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderCircleList } from '../../../../test/render-circles';
import { MAYA } from '../../conversations/conversation.fixtures';
import { FAMILY_CIRCLE } from '../circle.fixtures';

async function enterCode(text: string) {
  const app = await renderCircleList({ circles: [] });
  await pressButton('Join with a code');
  fireEvent.changeText(await screen.findByLabelText('Invite code'), text);
  await pressButton('Continue');
  return app;
}

it('shows who is in the circle, and joins only on acceptance', async () => {
  mockRoute('POST /v1/invite-codes/preview', () => ({ ...FAMILY_CIRCLE, members: [MAYA] }));
  const joinCircle = mockRoute('POST /v1/invite-codes/join');
  const { account } = await enterCode('Join my circle with the code KF7M-3XRA');
  await screen.findByText('Maya Lind');
  expect(joinCircle).not.toHaveBeenCalled();

  account.circles = [FAMILY_CIRCLE];
  await pressButton('Accept and share location');

  await screen.findByRole('button', { name: 'Family, circle info' });
  expect(joinCircle.mock.calls).toMatchObject([[{ body: { inviteCode: 'KF7M3XRA' } }]]);
});

it.each([
  ['kf7m', 'An invite code has 8 letters and digits.'],
  ['kf7m 3xra', "That code isn't right, or it has expired. Ask for a new one."],
])('keeps the text %j and explains its refusal', async (text, expectedMessage) => {
  mockRoute('POST /v1/invite-codes/preview', () => createErrorResponse('not_found'));

  await enterCode(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(text);
});
