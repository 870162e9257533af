import { INVITE_CODE_TTL_MS, inviteCodeSchema } from '@all-one/protocol';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderCircleMap } from '../../../../test/render-circles';
import { FAMILY_CIRCLE } from '../circle.fixtures';

it('renews an expired code, and shares a message from which the new one can be read', async () => {
  const { account, services } = await renderCircleMap({
    circles: [
      { ...FAMILY_CIRCLE, invite: { code: 'KF7M3XRA', expiresAt: new Date(0).toISOString() } },
    ],
  });
  const invite = {
    code: 'ACDE3479',
    expiresAt: new Date(Date.now() + INVITE_CODE_TTL_MS).toISOString(),
  };
  mockRoute(
    'POST /v1/circles/:id/invite-code',
    () => void (account.circles = [{ ...FAMILY_CIRCLE, invite }]),
  );
  await pressButton('Invite');

  await pressButton('Get a new code');
  await pressButton('Share');

  expect(inviteCodeSchema.parse(services.sharing.shareText.mock.lastCall[0])).toBe(invite.code);
});
