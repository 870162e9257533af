import type { Circle } from '@all-one/protocol';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { formatMemberCount } from '../../conversations/groups/member-count';
import { getDisplayName } from '../../users/display-name';
import { AvatarStack } from '../AvatarStack';
import { getMemberName, hasSos, listJoinedMembers } from '../circle-members';

const AVATAR_SIZE = 40;

export interface CircleCardProps {
  circle: Circle;
  currentUserId: string;
  isLocationOff: boolean;
  onOpenCircle: (circleId: string) => void;
}

const BADGES = {
  sos: { text: 'SOS', tone: 'danger' },
  invited: { text: 'Invitation', tone: 'filled' },
  paused: { text: 'Paused', tone: 'neutral' },
  locationOff: { text: 'Location off', tone: 'warning' },
  active: { text: 'Sharing', tone: 'success' },
} as const;

function describeCircle({ circle, currentUserId, isLocationOff }: CircleCardProps): {
  status: keyof typeof BADGES;
  subtitle: string;
} {
  const sosMember = circle.members.find(hasSos);
  if (sosMember) {
    return { status: 'sos', subtitle: `${getMemberName(sosMember, currentUserId)} sent an SOS` };
  }
  const inviter = circle.members.find((member) => member.id === circle.inviterId);
  if (inviter) return { status: 'invited', subtitle: `${getDisplayName(inviter)} invited you` };
  return {
    status: circle.ownStatus === 'active' && isLocationOff ? 'locationOff' : circle.ownStatus,
    subtitle: formatMemberCount(listJoinedMembers(circle).length),
  };
}

export function CircleCard(props: CircleCardProps): ReactElement {
  const { circle, onOpenCircle } = props;
  const { status, subtitle } = describeCircle(props);
  return (
    <Card>
      <Pressable
        aria-label={`${circle.name}, ${subtitle}, ${BADGES[status].text}`}
        feedback="highlight"
        onPress={() => onOpenCircle(circle.id)}
        style={styles.card}
      >
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="title" align="left" numberOfLines={1} directionFrom={circle.name}>
              {circle.name}
            </Text>
            <Text variant="subhead" color={status === 'sos' ? 'danger' : 'secondaryText'}>
              {subtitle}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </View>
        <View style={styles.row}>
          <AvatarStack profiles={listJoinedMembers(circle)} size={AVATAR_SIZE} maxCount={4} />
          <Badge {...BADGES[status]} />
        </View>
      </Pressable>
    </Card>
  );
}

export function CircleCardSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <Skeleton width="40%" height={22} />
      <Skeleton width="28%" height={14} />
      <Skeleton width={3 * AVATAR_SIZE} height={AVATAR_SIZE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: SIZES.screenMargin, paddingEnd: 12 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  text: { flex: 1 },
});
