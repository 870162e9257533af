import type { Unsubscribe } from '@all-one/client';
import { emitDeviceEvent } from '../device-events';
import { parameters } from '../parameters';

/**
 * Calls `listener` with each `allone://` link that `page` opens. A browser has no handler for the
 * scheme, so the development server makes its pages post the link as a message.
 */
export function subscribeToPageLinks(
  page: Window | null,
  listener: (url: string) => void,
): Unsubscribe {
  function handleMessage({ source, data }: MessageEvent<unknown>): void {
    if (source === page && typeof data === 'string') listener(data);
  }
  addEventListener('message', handleMessage);
  return () => removeEventListener('message', handleMessage);
}

/** Opens `url` in a new tab if it is on the server's host, as the fake Amazon sign-in is. */
export function openDevelopmentPage(url: string): void {
  if (URL.parse(url)?.hostname !== new URL(parameters.serverUrl ?? location.href).hostname) return;
  subscribeToPageLinks(window.open(url), (link) => emitDeviceEvent('link', link));
}
