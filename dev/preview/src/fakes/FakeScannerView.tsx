import type { QrScannerViewProps } from '@all-one/mobile/src/platform/qr-scanner';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { subscribeToDeviceEvent } from '../device-events';

/** A dark camera picture that scans the text entered in the panel. */
export function FakeScannerView({ onScan, style }: QrScannerViewProps): ReactElement {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => subscribeToDeviceEvent('scan', (text) => handleScan(text)), []);
  return <View style={[styles.picture, style]} />;
}

const styles = StyleSheet.create({
  picture: { backgroundColor: '#2B303D' },
});
