import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../ui/Skeleton';
import { createThemedStyles, RADII, SIZES } from '../../../ui/theme';

/** Covers the web view until its page has loaded. */
export function SignInPageSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[StyleSheet.absoluteFill, styles.page]}
    >
      <Skeleton width="55%" height={26} />
      <Skeleton width="80%" height={14} />
      <Skeleton width="100%" height={SIZES.control} radius={RADII.small} />
      <Skeleton width="100%" height={SIZES.control} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { gap: 18, paddingHorizontal: 24, paddingTop: 34, backgroundColor: colors.background },
}));
