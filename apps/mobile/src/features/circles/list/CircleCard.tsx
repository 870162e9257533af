import { type Circle, getCircleEventText } from '@all-one/protocol';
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
import { LatestEventLine } from './LatestEventLine';

const AVATAR_SIZE = 48;

export interface CircleCardProps {
  circle: Circle;
  currentUserId: string;
  isLocationOff: boolean;
  startOfTodayMs: number;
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
  const { circle, startOfTodayMs, onOpenCircle } = props;
  const { status, subtitle } = describeCircle(props);
  // For an SOS or an invitation, the subtitle already describes the latest event.
  const latestEvent = status === 'sos' || status === 'invited' ? undefined : circle.events[0];
  return (
    <Card>
      <Pressable
        aria-label={`${circle.name}, ${subtitle}, ${BADGES[status].text}`}
        aria-valuetext={latestEvent && getCircleEventText(latestEvent)}
        feedback="highlight"
        onPress={() => onOpenCircle(circle.id)}
        style={styles.card}
      >
        <View style={styles.row}>
          <AvatarStack profiles={listJoinedMembers(circle)} size={AVATAR_SIZE} maxCount={4} />
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </View>
        <View>
          <Text variant="title" align="left" numberOfLines={2} directionFrom={circle.name}>
            {circle.name}
          </Text>
          <View style={styles.row}>
            <Text
              variant="subhead"
              color={status === 'sos' ? 'danger' : 'secondaryText'}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
            <Badge {...BADGES[status]} />
          </View>
        </View>
        {latestEvent && <LatestEventLine event={latestEvent} startOfTodayMs={startOfTodayMs} />}
      </Pressable>
    </Card>
  );
}

export function CircleCardSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <Skeleton width={3 * AVATAR_SIZE} height={AVATAR_SIZE} />
      <Skeleton width="40%" height={24} />
      <Skeleton width="28%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: SIZES.screenMargin },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  subtitle: { flexShrink: 1 },
});
