import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../platform/services';
import { Icon } from '../../../ui/Icon';
import { createThemedStyles, RADII } from '../../../ui/theme';

interface ViewfinderProps {
  isActive: boolean;
  /** Overlays the bottom of the camera preview. */
  children: ReactNode;
  onScan: (text: string) => void;
}

/** The camera preview with an alignment frame. Requires the camera permission. */
export function Viewfinder({ isActive, children, onScan }: ViewfinderProps): ReactElement {
  const { ScannerView } = useServices().qrScanner;
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      {isActive && <ScannerView onScan={onScan} style={StyleSheet.absoluteFill} />}
      <View style={styles.frame}>
        <Icon icon={Scan} color="onFill" size={288} strokeWidth={0.35} label="Camera viewfinder" />
      </View>
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.backdrop,
  },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // minHeight keeps the frame still when the height of `children` changes.
  overlay: { justifyContent: 'flex-end', minHeight: 160, padding: 10 },
}));
