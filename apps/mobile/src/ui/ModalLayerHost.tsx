import { PortalProvider } from '@gorhom/portal';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In the order of opening, so the last layer covers the others. */
export const openLayerIdsAtom = atom<string[]>([]);

/** Renders each ModalLayer above `children`, and hides them from TalkBack while one is open. */
export function ModalLayerHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useAtomValue(openLayerIdsAtom).length > 0;
  return (
    <PortalProvider>
      <View
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        // View flattening would otherwise reparent the native stack whenever isCovered changes.
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
