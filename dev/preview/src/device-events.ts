import { getDeviceKey } from './parameters';

/** The panel sends `scan` and `link` to the phone's screen, and receives `activity` from it. */
export type DeviceEventType = 'scan' | 'link' | 'activity';

export function emitDeviceEvent(type: DeviceEventType, text: string): void {
  const channel = new BroadcastChannel(getDeviceKey(type));
  channel.postMessage(text);
  channel.close();
}

export function subscribeToDeviceEvent(
  type: DeviceEventType,
  listener: (text: string) => void,
): () => void {
  const channel = new BroadcastChannel(getDeviceKey(type));
  channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
  return () => channel.close();
}
