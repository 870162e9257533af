import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { PERSON_ROW_AVATAR_SIZE } from '../../../ui/PersonRow';
import { RowContainer } from '../../../ui/RowContainer';
import { Text } from '../../../ui/Text';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { hasSos } from '../circle-members';
import { BatteryLevel } from './BatteryLevel';
import type { MemberSummary } from './member-summaries';
import { MemberAvatar } from './MemberAvatar';

interface MemberStatusRowProps {
  summary: MemberSummary;
  /** Replaces the battery level. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Unlike `PersonRow`, it wraps `statusText`, so that a long geofence name never hides the age. */
export function MemberStatusRow({
  summary,
  trailing,
  onPress,
}: MemberStatusRowProps): ReactElement {
  const { member, name, location, isStale, statusText } = summary;
  const batteryPercent = location?.batteryPercent ?? null;
  const battery = !trailing && batteryPercent !== null && <BatteryLevel percent={batteryPercent} />;
  const hasLargeText = useHasLargeText();
  return (
    <RowContainer onPress={onPress}>
      <MemberAvatar summary={summary} size={PERSON_ROW_AVATAR_SIZE} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text
            variant="headline"
            numberOfLines={hasLargeText ? 2 : 1}
            directionFrom={name}
            style={styles.name}
          >
            {name}
          </Text>
          {hasSos(member) && <Badge text="SOS" tone="danger" />}
        </View>
        <Text variant="subhead" color={isStale ? 'warning' : 'secondaryText'}>
          {statusText}
        </Text>
        {hasLargeText && battery}
      </View>
      {!hasLargeText && battery}
      {trailing}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
