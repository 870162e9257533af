import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../platform/services';
import { Icon } from '../../../ui/Icon';
import { createThemedStyles, RADII } from '../../../ui/theme';

interface ViewfinderProps {
  isActive: boolean;
  onScan: (text: string) => void;
}

/** The camera's live picture under a frame that shows where to aim. Requires the permission. */
export function Viewfinder({ isActive, onScan }: ViewfinderProps): ReactElement {
  const { ScannerView } = useServices().qrScanner;
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      {isActive && <ScannerView onScan={onScan} style={StyleSheet.absoluteFill} />}
      <Icon icon={Scan} color="onFill" size={288} strokeWidth={0.35} label="Camera viewfinder" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.backdrop,
  },
}));
