import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import type { Permission } from '../../../session/use-permission';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { CameraPermissionState } from './CameraPermissionState';
import { ScanStatus } from './ScanStatus';
import type { ContactCodeScan } from './use-contact-code-scan';
import { Viewfinder } from './Viewfinder';

interface ScanContactCodeViewProps {
  permission: Permission;
  scan: ContactCodeScan;
  /** False while another screen covers this one, which turns the camera off. */
  isFocused: boolean;
  onShowCode: () => void;
  onBack: () => void;
}

export function ScanContactCodeView({
  permission,
  scan,
  isFocused,
  onShowCode,
  onBack,
}: ScanContactCodeViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Scan QR code" onBack={onBack} />
      {permission.status === 'granted' ? (
        <FormScrollView>
          <Viewfinder isActive={isFocused} onScan={scan.onScan}>
            <ScanStatus {...scan} />
          </Viewfinder>
          <Button label="My QR code" icon={QrCode} variant="tinted" onPress={onShowCode} />
        </FormScrollView>
      ) : (
        <CameraPermissionState {...permission} />
      )}
    </Screen>
  );
}
