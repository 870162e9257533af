import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from './ModalLayer';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { createThemedStyles, DURATIONS_MS, RADII } from './theme';

const ANIMATION_OPTIONS = { duration: DURATIONS_MS.normal };

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

/** A bottom sheet in a ModalLayer, so its children have no navigation context. */
export function Sheet({ isOpen, onClose, ...contentProps }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // Stays true until the closing animation ends.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  // BottomSheet ignores close() until it has measured its content, and then opens.
  function handleIndexChange(index: number): void {
    if (index === 0 && !isOpen) sheetRef.current?.close();
  }

  function handleClosed(): void {
    setIsMounted(false);
    if (isOpen) onClose();
  }

  if (!isMounted) return null;
  return (
    <ModalLayer isOpen={isOpen} label={contentProps.title} onClose={onClose}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        enablePanDownToClose
        topInset={insets.top}
        animationConfigs={ANIMATION_OPTIONS}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        style={styles.sheet}
        handleComponent={SheetHandle}
        onChange={handleIndexChange}
        onClose={handleClosed}
      >
        <SheetContent {...contentProps} />
      </BottomSheet>
    </ModalLayer>
  );
}

/** The library's handle presents itself to screen readers as a slider, which has no action. */
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.cardBackground,
  },
  handleArea: { alignItems: 'center', padding: 10 },
  handle: { width: 36, height: 5, borderRadius: 3, backgroundColor: colors.separator },
}));
