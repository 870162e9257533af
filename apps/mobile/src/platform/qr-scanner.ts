import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PermissionSource } from './permission';

export interface QrScannerViewProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner extends PermissionSource {
  /** The camera's live picture. Requires the permission. */
  ScannerView: ComponentType<QrScannerViewProps>;
}
