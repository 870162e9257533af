import type { Coordinates } from '@all-one/protocol';
import type { LucideIcon } from 'lucide-react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Pressable } from '../../../ui/Pressable';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SIZES } from '../../../ui/theme';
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
  const styles = useStyles();
  const closeButton = (
    <IconButton icon={X} label="Close" color="secondaryText" onPress={actions.onClose} />
  );
  return (
    <View>
      <MemberStatusRow summary={summary} trailing={closeButton} />
      {!isCurrentUser && (
        <View style={styles.tiles}>
          <ActionTile
            icon={MessageCircle}
            label="Message"
            isLoading={actions.isOpeningConversation}
            onPress={() => actions.onMessage(member.id)}
          />
          <ActionTile
            icon={Phone}
            label="Call"
            isLoading={actions.isStartingCall}
            onPress={() => actions.onCall(member.id)}
          />
          {location && (
            <ActionTile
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

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isLoading = false, onPress }: ActionTileProps): ReactElement {
  return (
    <Pressable aria-label={label} aria-busy={isLoading} onPress={onPress} style={useStyles().tile}>
      {isLoading ? <Spinner color="accent" /> : <Icon icon={icon} color="accent" />}
      <Text
        variant="footnote"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SIZES.screenMargin,
    paddingVertical: 6,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 68,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
}));
