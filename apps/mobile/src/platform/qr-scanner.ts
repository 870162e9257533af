import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `undetermined` means that a request would show the system prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface QrScannerViewProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  /** Reads the camera permission without a prompt, as on return from the system settings. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already given a final answer. */
  requestPermission(): Promise<PermissionStatus>;
  /** The camera's live picture. Requires the permission. */
  ScannerView: ComponentType<QrScannerViewProps>;
}
