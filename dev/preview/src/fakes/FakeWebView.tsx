import type { WebViewProps } from '@all-one/mobile/src/platform/web-view';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { getDeviceSetting } from '../device-settings';
import { subscribeToPageLinks } from './page-links';

const FRAME_STYLE: CSSProperties = { flex: 1, border: 0 };

/** A page cannot follow a cross-origin frame's navigation, so `allowedOrigins` has no effect. */
export function FakeWebView({
  url,
  onLoad,
  onError,
  onNavigationBlocked,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(
    () => subscribeToPageLinks(frameRef.current?.contentWindow ?? null, onNavigationBlocked),
    [onNavigationBlocked],
  );
  return (
    <iframe
      ref={frameRef}
      title="Web view"
      src={url}
      style={FRAME_STYLE}
      onLoad={() => (getDeviceSetting('airplaneMode') ? onError() : onLoad())}
    />
  );
}
