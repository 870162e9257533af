import { subscribeToDeviceEvent } from '../device-events';
import { getDeviceSetting, subscribeToDeviceSetting } from '../device-settings';

/** Connects the panel's switch to the page's visibility, which is `AppState` in a browser. */
export function installFakeAppState(): void {
  let isInBackground = false;
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    get: () => (document.hidden || isInBackground ? 'hidden' : 'visible'),
  });

  function setIsInBackground(value: boolean): void {
    isInBackground = value;
    document.body.toggleAttribute('data-in-background', value);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  function applySetting(): void {
    setIsInBackground(getDeviceSetting('appInBackground'));
  }
  subscribeToDeviceSetting('appInBackground', applySetting);
  applySetting();

  // A user leaves the app to change a system setting, and then returns.
  subscribeToDeviceEvent('systemSettings', () => {
    setIsInBackground(true);
    applySetting();
  });
}
