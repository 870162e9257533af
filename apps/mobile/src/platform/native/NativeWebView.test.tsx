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
  'not a URL',
])('blocks %s, and reports that', (url) => {
  const { shouldStartLoad, onNavigationBlocked } = renderWebView();

  expect(shouldStartLoad({ url })).toBe(false);
  expect(onNavigationBlocked).toHaveBeenCalled();
});

it('lets an allowed page load its own frames', () => {
  expect(renderWebView().shouldStartLoad({ url: 'https://example.org/', isTopFrame: false })).toBe(
    true,
  );
});

it('fails if a page on another origin loads all the same', () => {
  const { onError } = renderWebView();

  fireEvent(screen.root, 'navigationStateChange', { url: 'https://example.org/' });

  expect(onError).toHaveBeenCalled();
});
