import { PortalProvider } from '@gorhom/portal';
import { atom, useAtomValue } from 'jotai';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of a host's open layers, in the order of opening. The last one covers the others. */
export const OpenLayerIdsContext = createContext(atom<string[]>([]));

/**
 * Renders the ModalLayers of `children` above them, and hides `children` from TalkBack while one is
 * open. A layer that opens further layers needs its own host.
 */
export function ModalLayerHost({ children }: { children: ReactNode }): ReactElement {
  const [openLayerIdsAtom] = useState(() => atom<string[]>([]));
  const isCovered = useAtomValue(openLayerIdsAtom).length > 0;
  return (
    <PortalProvider>
      <View
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        // View flattening would otherwise reparent the native stack whenever isCovered changes.
        collapsable={false}
        style={styles.content}
      >
        <OpenLayerIdsContext value={openLayerIdsAtom}>{children}</OpenLayerIdsContext>
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
