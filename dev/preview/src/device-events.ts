import { getDeviceKey } from './parameters';

/** The panel sends `scan`, `link` and `notification` to the phone's screen, which sends the rest. */
export type DeviceEventType = 'scan' | 'link' | 'notification' | 'activity' | 'tones';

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
