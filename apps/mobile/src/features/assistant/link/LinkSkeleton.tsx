import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../ui/Skeleton';
import { RADII, SIZES } from '../../../ui/theme';

/** The account's card, its button and the tips. */
const SHAPE_HEIGHTS = [72, SIZES.control, 210];

export function LinkSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.content}>
      {SHAPE_HEIGHTS.map((height) => (
        <Skeleton key={height} width="100%" height={height} radius={RADII.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: SIZES.screenMargin, paddingTop: 2 },
});
