import type { Coordinates } from '@all-one/protocol';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../../ui/ActionTile';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { SIZES } from '../../../ui/theme';
import { formatTime } from '../../../ui/time-format';
import { formatMeters } from '../location-labels';
import type { MemberSummary } from './member-summaries';
import { MemberStatusRow } from './MemberStatusRow';

export interface MemberActions {
  isOpeningConversation: boolean;
  isStartingCall: boolean;
  onMessage: (userId: string) => void;
  onCall: (userId: string) => void;
  onOpenDirections: (destination: Coordinates) => void;
}

interface MemberDetailsProps extends MemberActions {
  summary: MemberSummary;
  onClose: () => void;
}

export function MemberDetails({ summary, ...actions }: MemberDetailsProps): ReactElement {
  const { member, location, isCurrentUser } = summary;
  const closeButton = (
    <IconButton icon={X} label="Close" color="secondaryText" onPress={actions.onClose} />
  );
  return (
    <View>
      <MemberStatusRow summary={summary} trailing={closeButton} />
      {!isCurrentUser && (
        <View style={styles.tiles}>
          <ActionTile
            variant="tinted"
            icon={MessageCircle}
            label="Message"
            isLoading={actions.isOpeningConversation}
            onPress={() => actions.onMessage(member.id)}
          />
          <ActionTile
            variant="tinted"
            icon={Phone}
            label="Call"
            isLoading={actions.isStartingCall}
            onPress={() => actions.onCall(member.id)}
          />
          {location && (
            <ActionTile
              variant="tinted"
              icon={Navigation}
              label="Directions"
              onPress={() => actions.onOpenDirections(location)}
            />
          )}
        </View>
      )}
      {member.sosStartedAt !== null && (
        <ListRow
          icon={Siren}
          title="SOS sent"
          tone="destructive"
          value={formatTime(member.sosStartedAt)}
        />
      )}
      {location && (
        <ListRow
          icon={LocateFixed}
          title="Accuracy"
          value={`Within ${formatMeters(location.accuracyMeters)}`}
        />
      )}
      {location && location.batteryPercent !== null && (
        <ListRow icon={BatteryMedium} title="Battery" value={`${location.batteryPercent}%`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SIZES.screenMargin,
    paddingVertical: 6,
  },
});
