import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { SIZES } from './theme';

export interface SheetContentProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function SheetContent({ title, description, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // The sheet takes the height of its content, so this padding lifts it above the keyboard.
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + 8;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.content, { paddingBottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="subhead" color="secondaryText">
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

/** Starts at 0, because a keyboard that is open when the sheet mounts is being dismissed. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', (event) => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 6 },
  header: { gap: 4, paddingHorizontal: SIZES.screenMargin, paddingTop: 4, paddingBottom: 12 },
});
