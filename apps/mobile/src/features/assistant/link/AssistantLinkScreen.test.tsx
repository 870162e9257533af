import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../../../test/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { renderSignedInApp } from '../../../../test/render-app';
import { renderSettings } from '../../../../test/render-settings';
import { createLinkStatus, UNLINKED_STATUS } from '../assistant.fixtures';

const AUTHORIZATION = {
  id: 'a0000000-0000-4000-8000-000000000001',
  url: 'https://amazon.test/ap/oa?state=1',
  allowedOrigins: ['https://amazon.test'],
};
const RESPONSE_URL = `allone://assistant/authorizations/${AUTHORIZATION.id}?code=a.b`;
const COMPLETION_ROUTE = `POST /v1/assistant/authorizations/${AUTHORIZATION.id}/complete`;

function mockCompletion(account) {
  return mockRoute(COMPLETION_ROUTE, () => {
    const authorization = { id: AUTHORIZATION.id, outcome: 'linked' };
    account.assistantStatus = { ...createLinkStatus('linked'), authorization };
  });
}

function openUrlFromBrowser(services, url: string) {
  const [listener] = services.links.subscribe.mock.lastCall;
  act(() => void listener(url));
}

async function renderLinkScreen(assistantStatus = UNLINKED_STATUS) {
  const { account, services } = await renderSettings({ assistantStatus });
  mockRoute('POST /v1/assistant/authorizations', () => AUTHORIZATION);
  mockRoute('DELETE /v1/assistant/link', () => void (account.assistantStatus = UNLINKED_STATUS));
  await pressButton(/^Alexa/);

  function reportOutcome(outcome: string, status = UNLINKED_STATUS) {
    account.assistantStatus = { ...status, authorization: { id: AUTHORIZATION.id, outcome } };
    act(() => services.network.emitFrame({ type: 'assistant.changed' }));
  }
  return { account, services, reportOutcome };
}

async function startSignIn() {
  const app = await renderLinkScreen();
  await pressButton('Connect Amazon');
  return { ...app, webView: await screen.findByTestId('web-view') };
}

it('limits the web view to the origins that the server names', async () => {
  const { webView } = await startSignIn();

  expect(webView.props).toMatchObject({
    url: AUTHORIZATION.url,
    allowedOrigins: AUTHORIZATION.allowedOrigins,
  });
});

it('completes a sign-in with the response that the web view tries to open', async () => {
  const { account, webView } = await startSignIn();
  const completeAuthorization = mockCompletion(account);

  fireEvent(webView, 'navigationBlocked', RESPONSE_URL);

  expect(await screen.findByRole('button', { name: 'Open Assistant' })).toBeOnTheScreen();
  expect(completeAuthorization.mock.calls).toMatchObject([[{ body: { encryptedCode: 'a.b' } }]]);
});

it('ignores the response to another authorization', async () => {
  const { services } = await startSignIn();

  openUrlFromBrowser(services, RESPONSE_URL.replace('a0000000', 'b0000000'));

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

it('sends the response again after a failure, without a new sign-in', async () => {
  const { account, webView } = await startSignIn();
  mockRoute(COMPLETION_ROUTE, () => createErrorResponse('internal_error'));
  fireEvent(webView, 'navigationBlocked', RESPONSE_URL);
  await screen.findByText("Couldn't finish connecting");
  mockCompletion(account);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Open Assistant' })).toBeOnTheScreen();
});

it('completes a sign-in that the user finishes in the browser', async () => {
  const { account, services } = await startSignIn();
  mockCompletion(account);
  await pressButton('Open in browser');
  await screen.findByText('Finish in your browser');

  openUrlFromBrowser(services, RESPONSE_URL);

  expect(await screen.findByRole('button', { name: 'Open Assistant' })).toBeOnTheScreen();
  expect(services.links.openUrl).toHaveBeenCalledWith(AUTHORIZATION.url);
});

it('completes a sign-in whose response launches the app', async () => {
  const completeAuthorization = mockRoute(COMPLETION_ROUTE);
  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue(RESPONSE_URL);

  await renderSignedInApp({}, services);

  await waitFor(() => expect(completeAuthorization).toHaveBeenCalled());
});

it('says that access was denied', async () => {
  const { reportOutcome } = await startSignIn();

  reportOutcome('denied');

  expect(await screen.findByText("Access wasn't allowed")).toBeOnTheScreen();
});

it('cancels the authorization when the user leaves the sign-in', async () => {
  await startSignIn();
  const cancelAuthorization = mockRoute(`DELETE /v1/assistant/authorizations/${AUTHORIZATION.id}`);

  await pressButton('Back');

  expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();
  await waitFor(() => expect(cancelAuthorization).toHaveBeenCalled());
});

it('loads the page again after a failure', async () => {
  const { webView } = await startSignIn();
  fireEvent(webView, 'error');

  await pressButton('Retry');

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

it('returns to the introduction after disconnecting', async () => {
  const { reportOutcome } = await startSignIn();
  reportOutcome('linked', createLinkStatus('linked'));

  await pressButton('Disconnect');
  await pressButton('Disconnect and delete');

  expect(await screen.findByText('Take Alexa with you')).toBeOnTheScreen();
});

it('reports a sign-in that cannot start', async () => {
  await renderLinkScreen();
  mockRoute('POST /v1/assistant/authorizations', () => createErrorResponse('internal_error'));

  await pressButton('Connect Amazon');

  expect(await screen.findByText('The server ran into a problem. Try again.')).toBeOnTheScreen();
});

it('says that the server is not set up for Alexa', async () => {
  await renderLinkScreen({ ...UNLINKED_STATUS, isConfigured: false });

  expect(await screen.findByText("Alexa isn't set up here")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Amazon' })).toBeNull();
});
