import { getDeviceSetting, subscribeToDeviceSetting } from '../device-settings';

/** Connects the panel's switch to the page's visibility, which is `AppState` in a browser. */
export function installFakeAppState(): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    get: () => (document.hidden || getDeviceSetting('appInBackground') ? 'hidden' : 'visible'),
  });

  function applySetting(): void {
    document.body.toggleAttribute('data-in-background', getDeviceSetting('appInBackground'));
    document.dispatchEvent(new Event('visibilitychange'));
  }
  subscribeToDeviceSetting('appInBackground', applySetting);
  applySetting();
}
