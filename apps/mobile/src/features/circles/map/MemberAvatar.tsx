import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '../../users/UserAvatar';
import type { MemberSummary } from './member-summaries';

interface MemberAvatarProps {
  summary: MemberSummary;
  size: number;
}

/** Faded unless the member's location is current. */
export function MemberAvatar({ summary, size }: MemberAvatarProps): ReactElement {
  const isCurrent = summary.location !== null && !summary.isStale;
  return (
    <View style={!isCurrent && styles.faded}>
      <UserAvatar profile={summary.member} size={size} />
    </View>
  );
}

// iOS has no grayscale filter, so there the opacity alone fades the avatar.
const styles = StyleSheet.create({ faded: { opacity: 0.55, filter: 'grayscale(1)' } });
