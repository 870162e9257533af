import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAppActive } from '../../platform/use-is-app-active';

interface TtlCoverProps {
  ttlSeconds: number | null;
  children: ReactNode;
}

/**
 * Hides content that has a TTL while the app is not active, and keeps its layout. The system
 * shows the last frame in the app switcher and on resume, when the content may have expired.
 */
export function TtlCover({ ttlSeconds, children }: TtlCoverProps): ReactElement {
  const isHidden = !useIsAppActive() && ttlSeconds !== null;
  return (
    <View collapsable={false} style={isHidden && styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
