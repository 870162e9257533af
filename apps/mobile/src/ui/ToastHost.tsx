import { useAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { DURATIONS_MS, SIZES } from './theme';
import { Toast } from './Toast';
import { useHeaderBottom } from './use-header-bottom';
import { toastAtom, type ToastTone } from './use-toast';

const TOAST_TIMEOUTS_MS: Record<ToastTone, number> = { success: 2500, error: 5000 };
const ENTERING_ANIMATION = FadeInUp.duration(DURATIONS_MS.normal);
const EXITING_ANIMATION = FadeOut.duration(DURATIONS_MS.fast);

/** Shows the current toast below the header, where no keyboard, composer or tab bar covers it. */
export function ToastHost(): ReactElement {
  const [toast, setToast] = useAtom(toastAtom);
  const headerBottom = useHeaderBottom();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_TIMEOUTS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return (
    <View testID="toast-host" style={[styles.host, { top: headerBottom + 4 }]}>
      {toast && (
        <Animated.View entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION}>
          <Toast {...toast} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SIZES.screenMargin,
    right: SIZES.screenMargin,
    pointerEvents: 'none',
  },
});
