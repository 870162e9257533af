import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import type { QrScannerViewProps } from '../qr-scanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function NativeScannerView({ onScan, style }: QrScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}
