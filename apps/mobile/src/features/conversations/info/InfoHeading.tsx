import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTION_TILE_HEIGHT } from '../../../ui/ActionTile';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { RADII, SIZES } from '../../../ui/theme';

export const INFO_AVATAR_SIZE = 104;

interface InfoHeadingProps {
  /** An avatar of INFO_AVATAR_SIZE. */
  avatar: ReactNode;
  title: string;
  description: string;
  badge?: ReactNode;
}

/** The heading of Public Profile and of Group info. */
export function InfoHeading({ avatar, title, description, badge }: InfoHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {avatar}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center" directionFrom={title}>
          {title}
        </Text>
        {description !== '' && (
          <Text variant="subhead" color="secondaryText" align="center" directionFrom={description}>
            {description}
          </Text>
        )}
      </View>
      {badge}
    </View>
  );
}

/** The loading state of an InfoHeading, its action tiles and the first section. */
export function InfoSkeleton(): ReactElement {
  return (
    <>
      <View accessible role="progressbar" aria-label="Loading" style={styles.heading}>
        <Skeleton width={INFO_AVATAR_SIZE} height={INFO_AVATAR_SIZE} />
        <Skeleton width={150} height={24} />
        <Skeleton width={110} height={16} />
      </View>
      <Skeleton width="100%" height={ACTION_TILE_HEIGHT} radius={RADII.card} />
      <Skeleton width="100%" height={3 * SIZES.control} radius={RADII.card} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 12 },
  text: { alignSelf: 'stretch', gap: 4 },
});
