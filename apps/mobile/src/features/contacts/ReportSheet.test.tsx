import { MAX_REPORT_DETAILS_LENGTH } from '@all-one/protocol';
import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../test/fake-api';
import { pressButton } from '../../../test/press-button';
import { renderPublicProfile } from '../../../test/render-public-profile';
import { SAM } from '../conversations/conversation.fixtures';

const FIELD_LABEL = 'Details (optional)';

async function enterReport(details) {
  await renderPublicProfile(SAM);
  await pressButton('Report user');
  await userEvent.press(await screen.findByRole('radio', { name: 'Harassment or threats' }));
  await userEvent.paste(screen.getByLabelText(FIELD_LABEL), details);
}

async function submitReport(details) {
  await enterReport(details);
  await pressButton('Send report');
}

it('sends only the user, the reason and the details', async () => {
  const createReport = mockRoute('POST /v1/reports');

  await submitReport(' Writes every\nnight ');

  await screen.findByText('Report sent');
  expect(createReport).toHaveBeenCalledWith({
    params: {},
    body: { userId: SAM.id, reason: 'harassment', details: 'Writes every night' },
  });
});

it('refuses details over the limit', async () => {
  await submitReport('a'.repeat(MAX_REPORT_DETAILS_LENGTH + 1));

  expect(await screen.findByText('Use up to 500 characters')).toBeOnTheScreen();
});

it('keeps the details when sending fails', async () => {
  mockRoute('POST /v1/reports', () => createErrorResponse('internal_error'));

  await submitReport('Writes every night');

  expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Writes every night');
});

it('keeps the details when the sheet is dismissed and opened again', async () => {
  await enterReport('Writes every night');
  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'close');

  await pressButton('Report user');

  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('Writes every night');
});
