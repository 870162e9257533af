import { getDeviceKey } from './parameters';

/** The phone's screen sends `activity` and `tones` to the panel, which sends the rest. */
export type DeviceEventType =
  'scan' | 'link' | 'notification' | 'systemSettings' | 'activity' | 'tones';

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
