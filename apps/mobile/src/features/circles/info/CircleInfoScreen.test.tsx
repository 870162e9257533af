import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockRoute } from '../../../../test/fake-api';
import { pressButton } from '../../../../test/press-button';
import { renderCircleMap } from '../../../../test/render-circles';
import { ALEX, MAYA, SAM } from '../../conversations/conversation.fixtures';
import { FAMILY_CIRCLE } from '../circle.fixtures';

async function renderCircleInfo(circle = FAMILY_CIRCLE) {
  const app = await renderCircleMap({ circles: [circle] });
  await pressButton('Family, circle info');
  return app;
}

it('renames the circle', async () => {
  const { account } = await renderCircleInfo();
  mockRoute(
    'PATCH /v1/circles/:id',
    ({ body }) => void (account.circles = [{ ...FAMILY_CIRCLE, ...body }]),
  );

  await pressButton('Rename circle');
  fireEvent.changeText(await screen.findByLabelText('Circle name'), 'Cousins');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Cousins' })).toBeOnTheScreen();
});

it("opens a member's profile, from which they can be blocked", async () => {
  await renderCircleInfo();
  mockRoute('GET /v1/users/:userId', () => SAM);

  await pressButton(/^Sam Weber/);

  expect(await screen.findByRole('button', { name: /^Block/ })).toBeOnTheScreen();
});

it('removes a member after a confirmation', async () => {
  await renderCircleInfo();
  const removeMember = mockRoute(`DELETE /v1/circles/:id/members/${SAM.id}`);

  await pressButton('Remove Sam Weber');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Remove Sam Weber?')).toBeNull());
  expect(removeMember).toHaveBeenCalled();
});

it.each([
  ['Leave', `DELETE /v1/circles/:id/members/${ALEX.id}`],
  ['Delete', 'DELETE /v1/circles/:id'],
])('returns to Circles after "%s circle"', async (verb, route) => {
  const { account } = await renderCircleInfo();
  mockRoute(route, () => void (account.circles = []));

  await pressButton(`${verb} circle`);
  await pressButton(verb);

  expect(await screen.findByText('No circles yet')).toBeOnTheScreen();
});

it("offers a member none of the owner's actions", async () => {
  await renderCircleInfo({ ...FAMILY_CIRCLE, ownerId: MAYA.id });

  await screen.findByRole('button', { name: 'Leave circle' });
  expect(screen.queryByRole('button', { name: /^(Rename|Delete|Remove)/ })).toBeNull();
});
