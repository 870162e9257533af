import type { WebViewProps } from '@all-one/mobile/src/platform/web-view';
import type { CSSProperties, ReactElement } from 'react';
import { getDeviceSetting } from '../device-settings';

const FRAME_STYLE: CSSProperties = { flex: 1, border: 0 };

/** A page cannot follow a cross-origin frame's navigation, so `allowedOrigins` has no effect. */
export function FakeWebView({ url, onLoad, onError }: WebViewProps): ReactElement {
  return (
    <iframe
      title="Web view"
      src={url}
      style={FRAME_STYLE}
      onLoad={() => (getDeviceSetting('airplaneMode') ? onError() : onLoad())}
    />
  );
}
