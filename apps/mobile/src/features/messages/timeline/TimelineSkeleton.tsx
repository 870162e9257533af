import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../ui/Skeleton';
import { BUBBLE_RADIUS } from '../bubble/bubble-style';

const BUBBLES = [
  { isOwn: false, width: '52%', height: 38 },
  { isOwn: false, width: '72%', height: 60 },
  { isOwn: true, width: '60%', height: 38 },
  { isOwn: false, width: '44%', height: 38 },
  { isOwn: true, width: '74%', height: 82 },
  { isOwn: true, width: '38%', height: 38 },
] as const;

export function TimelineSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.list}>
      {BUBBLES.map(({ isOwn, width, height }) => (
        <View key={width} style={isOwn && styles.ownRow}>
          <Skeleton width={width} height={height} radius={BUBBLE_RADIUS} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: 10, padding: 12, overflow: 'hidden' },
  ownRow: { alignItems: 'flex-end' },
});
