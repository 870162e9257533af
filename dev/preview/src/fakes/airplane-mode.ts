import { getDeviceSetting, subscribeToDeviceSetting } from '../device-settings';

const NETWORK_ERROR = new TypeError('Network request failed: airplaneMode is on');

let controller = new AbortController();

subscribeToDeviceSetting('airplaneMode', () => {
  if (!getDeviceSetting('airplaneMode')) return;
  controller.abort(NETWORK_ERROR);
  controller = new AbortController();
});

/** Returns a signal that is aborted with a network error as soon as airplane mode is on. */
export function getAirplaneModeSignal(): AbortSignal {
  return getDeviceSetting('airplaneMode') ? AbortSignal.abort(NETWORK_ERROR) : controller.signal;
}
