import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { renderApp } from '../../../test/render-app';

async function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it('requests a code for the trimmed, lowercase address', async () => {
  const requestCode = mockRoute('POST /v1/auth/codes');
  await renderApp();

  await submitEmail(' Alex@Example.ORG ');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(requestCode).toHaveBeenCalledWith({ params: {}, body: { email: 'alex@example.org' } });
});

it('refuses an invalid address beside its field', async () => {
  await renderApp();

  await submitEmail('alex@');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an address like name@example.org',
  );
});

it('keeps the address when the server is unreachable', async () => {
  const { services } = await renderApp();
  services.network.setOnline(false);

  await submitEmail('alex@example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent("Can't sign in now, retry");
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('alex@example.org');
});

it('shows the retry delay after too many requests', async () => {
  mockRoute('POST /v1/auth/codes', () => createErrorResponse('rate_limited', 1_200_000));
  await renderApp();

  await submitEmail('alex@example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 20 minutes/);
});

it('sends the request to the server that the user typed', async () => {
  const requestCode = mockRoute('POST https://other.test/v1/auth/codes');
  await renderApp();

  await userEvent.press(screen.getByRole('button', { name: /Change server/ }));
  fireEvent.changeText(screen.getByLabelText('Server address'), ' Other.TEST/ ');
  await submitEmail('alex@example.org');

  await screen.findByText('Check your email');
  expect(requestCode).toHaveBeenCalledTimes(1);
});

it('requires a server address in a build that has no default', async () => {
  await renderApp({ ...createFakeServices(), defaultServerUrl: null });

  await submitEmail('alex@example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an address like chat.example.org',
  );
});
