import { Portal } from '@gorhom/portal';
import { useAtom } from 'jotai';
import { use, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OpenLayerIdsContext } from './ModalLayerHost';
import { useAndroidBack } from './use-android-back';

interface ModalLayerProps {
  label: string;
  /** False during a closing animation, when the layer is visible but receives no input. */
  isOpen: boolean;
  /** Called for Android's back action and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in the nearest ModalLayerHost, outside the screen's contexts. It is not a
 * native modal, because iOS cannot present a picker or a dialog while a modal is closing.
 */
export function ModalLayer({ label, isOpen, onClose, children }: ModalLayerProps): ReactElement {
  const layerId = useId();
  const [openLayerIds, setOpenLayerIds] = useAtom(use(OpenLayerIdsContext));
  const isCovered = openLayerIds.slice(0, -1).includes(layerId);
  const isTopmost = isOpen && !isCovered;

  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOpenLayerIds((ids) => [...ids, layerId]);
    return () => setOpenLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, [isOpen, layerId, setOpenLayerIds]);

  return (
    <Portal>
      <View
        // The library lists its portals without keys, so closing one would remount the later ones.
        key={layerId}
        role="dialog"
        aria-label={label}
        aria-modal={isTopmost}
        aria-hidden={!isOpen}
        // A native View ignores aria-modal. VoiceOver reads the first prop, and TalkBack the second.
        accessibilityViewIsModal={isTopmost}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
