import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@all-one/protocol';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../test/fake-api';
import { mockAccount } from '../../../test/mock-account';
import { renderApp } from '../../../test/render-app';

async function openCodeEntry(accountData) {
  mockAccount(accountData);
  const { services } = await renderApp();
  fireEvent.changeText(screen.getByLabelText('Email address'), 'alex@example.org');
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  return { services, codeField: await screen.findByLabelText('Sign-in code') };
}

it('opens Chats when an existing account types the last digit', async () => {
  const { codeField } = await openCodeEntry();

  fireEvent.changeText(codeField, '004217');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it('opens Profile setup for a new account', async () => {
  const { codeField } = await openCodeEntry({ user: { displayName: null } });

  fireEvent.changeText(codeField, '004217');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('signs in with a pasted code that has spaces and leading zeros', async () => {
  const { services } = await openCodeEntry();
  services.clipboard.readText.mockResolvedValue(' 004 217 ');

  await userEvent.press(screen.getByRole('button', { name: 'Paste code' }));

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it('shows an error when the clipboard has no code', async () => {
  await openCodeEntry();

  await userEvent.press(screen.getByRole('button', { name: 'Paste code' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Copy the code from the email first.');
});

it.each([
  ['invalid_code', "That code isn't right. Check it and try again."],
  ['code_expired', 'A code expires after 10 minutes or 5 tries. Request a new one.'],
])('explains %s and keeps the typed code', async (errorCode, expectedMessage) => {
  const { codeField } = await openCodeEntry();
  mockRoute('POST /v1/auth/sessions', () => createErrorResponse(errorCode));

  fireEvent.changeText(codeField, '111111');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(codeField).toHaveDisplayValue('111111');
});

it('retries the same code after a network failure', async () => {
  const { services, codeField } = await openCodeEntry();
  services.network.setOnline(false);
  fireEvent.changeText(codeField, '004217');
  await screen.findByText("Can't sign in now, retry");
  services.network.setOnline(true);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

describe('after the resend delay', () => {
  afterEach(() => jest.mocked(Date.now).mockRestore());

  it('requests another code and restarts the countdown', async () => {
    await openCodeEntry();
    const requestCode = mockRoute('POST /v1/auth/codes');
    const laterTimeMs = Date.now() + SIGN_IN_CODE_RESEND_DELAY_MS;
    jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);

    await userEvent.press(await screen.findByRole('button', { name: 'Resend code' }));

    expect(await screen.findByText('Resend code in 30 s')).toBeOnTheScreen();
    expect(requestCode).toHaveBeenCalledTimes(1);
  });
});
