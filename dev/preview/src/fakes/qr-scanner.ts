import type { PermissionStatus } from '@all-one/mobile/src/platform/permission';
import type { QrScanner } from '@all-one/mobile/src/platform/qr-scanner';
import { getDeviceSetting } from '../device-settings';
import { FakeScannerView } from './FakeScannerView';

export const fakeQrScanner: QrScanner = {
  getPermission,
  requestPermission: getPermission,
  ScannerView: FakeScannerView,
};

function getPermission(): Promise<PermissionStatus> {
  return Promise.resolve(getDeviceSetting('cameraPermission') ? 'granted' : 'denied');
}
