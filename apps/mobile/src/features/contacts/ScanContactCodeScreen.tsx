import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { ScanContactCodeView } from './ScanContactCodeView';
import { useCameraPermission } from './use-camera-permission';
import { useContactCodeScan } from './use-contact-code-scan';

export function ScanContactCodeScreen({
  navigation,
}: ScreenProps<'ScanContactCode'>): ReactElement {
  return (
    <ScanContactCodeView
      permission={useCameraPermission()}
      scan={useContactCodeScan()}
      isFocused={useIsFocused()}
      onShowCode={() => navigation.replace('ContactCode')}
      onBack={() => navigation.goBack()}
    />
  );
}
