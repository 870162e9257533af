import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../web-view';

/** The library matches its own list by prefix, and hands every other URL to another app. */
const ALL_ORIGINS = ['*'];

function getOrigin(url: string): string | null {
  try {
    return new URL(url).origin;
  } catch {
    return null;
  }
}

/** Starts without cookies, so that it never shows an earlier user's account. */
export function NativeWebView(props: WebViewProps): ReactElement {
  const { allowedOrigins, onError, onNavigationBlocked } = props;
  const isAllowedUrl = (url: string): boolean =>
    url === 'about:blank' || allowedOrigins.some((origin) => origin === getOrigin(url));

  return (
    <WebView
      source={{ uri: props.url }}
      incognito
      allowsLinkPreview={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        // iOS also asks about a page's own frames, such as a CAPTCHA. Android omits isTopFrame.
        const isAllowed = isTopFrame === false || isAllowedUrl(url);
        if (!isAllowed) onNavigationBlocked(url);
        return isAllowed;
      }}
      onNavigationStateChange={({ url }) => {
        if (isAllowedUrl(url)) return;
        // Android navigates anyway if JavaScript is slow to answer the request above.
        onNavigationBlocked(url);
        onError();
      }}
      onOpenWindow={({ nativeEvent }) => onNavigationBlocked(nativeEvent.targetUrl)}
      onLoad={() => props.onLoad()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
