import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import type { Permission } from '../../../session/use-permission';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

const SATELLITE_ICONS = [QrCode, UserRoundPlus, ScanLine] as const;

export function CameraPermissionState({
  status,
  onRequest,
  onOpenSettings,
}: Permission): ReactElement | null {
  switch (status) {
    case 'undetermined':
      return (
        <EmptyState
          icon={Camera}
          satelliteIcons={SATELLITE_ICONS}
          title="Scan to add a friend"
          description="All One needs the camera to read their QR code. No picture is saved or sent."
        >
          <Button label="Continue" onPress={onRequest} />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon={CameraOff}
          satelliteIcons={SATELLITE_ICONS}
          title="Camera is turned off"
          description="To scan a QR code, allow All One to use the camera in your phone's settings."
        >
          <Button label="Open Settings" onPress={onOpenSettings} />
        </EmptyState>
      );
    default:
      return null;
  }
}
