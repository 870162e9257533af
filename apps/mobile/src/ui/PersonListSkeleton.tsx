import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERSON_ROW_AVATAR_SIZE } from './PersonRow';
import { RowContainer } from './RowContainer';
import { Skeleton } from './Skeleton';

interface PersonListSkeletonProps {
  rowCount?: number;
  avatarSize?: number;
  rowHeight?: number;
}

/** The loading state of a list whose rows have an avatar and two lines of text. */
export function PersonListSkeleton({
  rowCount = 6,
  avatarSize = PERSON_ROW_AVATAR_SIZE,
  rowHeight,
}: PersonListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <RowContainer key={index} style={{ height: rowHeight }}>
          <Skeleton width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <Skeleton width={`${35 + (index % 3) * 10}%`} height={13} />
            <Skeleton width={`${80 - (index % 4) * 9}%`} height={11} />
          </View>
        </RowContainer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 10 },
});
