import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { usePermission } from '../../../session/use-permission';
import { ScanContactCodeView } from './ScanContactCodeView';
import { useContactCodeScan } from './use-contact-code-scan';

export function ScanContactCodeScreen({
  navigation,
}: ScreenProps<'ScanContactCode'>): ReactElement {
  return (
    <ScanContactCodeView
      permission={usePermission('qrScanner')}
      scan={useContactCodeScan()}
      isFocused={useIsFocused()}
      onShowCode={() => navigation.replace('ContactCode')}
      onBack={() => navigation.goBack()}
    />
  );
}
