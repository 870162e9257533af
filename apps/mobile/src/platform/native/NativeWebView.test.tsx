import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn(), onNavigationBlocked: jest.fn() };
  const allowedOrigins = ['https://www.amazon.com', 'https://chat.test'];
  render(
    <NativeWebView
      {...handlers}
      url="https://www.amazon.com/ap/oa"
      allowedOrigins={allowedOrigins}
    />,
  );
  return { ...handlers, shouldStartLoad: screen.root.props.onShouldStartLoadWithRequest };
}

it.each(['https://www.amazon.com/ap/signin', 'https://chat.test/v1/assistant/callback?code=1'])(
  'navigates to %s',
  (url) => {
    expect(renderWebView().shouldStartLoad({ url, isTopFrame: true })).toBe(true);
  },
);

it.each([
  'https://example.org/',
  'https://www.amazon.com.example.org/',
  'https://www.amazon.com@example.org/',
  'http://www.amazon.com/',
  'intent://scan',
  'allone://assistant/authorizations/1',
  'not a URL',
])('blocks and reports %s', (url) => {
  const { shouldStartLoad, onNavigationBlocked } = renderWebView();

  expect(shouldStartLoad({ url })).toBe(false);
  expect(onNavigationBlocked).toHaveBeenCalledWith(url);
});

it('lets an allowed page load its own frames', () => {
  expect(renderWebView().shouldStartLoad({ url: 'https://example.org/', isTopFrame: false })).toBe(
    true,
  );
});

it('reports the URL of a navigation that Android has started without waiting', () => {
  const { onNavigationBlocked } = renderWebView();

  fireEvent(screen.root, 'navigationStateChange', { url: 'allone://assistant' });

  expect(onNavigationBlocked).toHaveBeenCalledWith('allone://assistant');
});

it('fails if a page outside allowedOrigins starts to load', () => {
  const { onError } = renderWebView();

  fireEvent(screen.root, 'navigationStateChange', { url: 'https://example.org/' });

  expect(onError).toHaveBeenCalled();
});
