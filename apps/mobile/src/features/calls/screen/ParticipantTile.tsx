import type { Profile } from '@all-one/protocol';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { getFirstName } from '../../users/first-name';
import { UserAvatar } from '../../users/UserAvatar';
import type { ParticipantStatus } from '../call-participants';
import { PROGRESS_TEXTS } from '../displayed-call';
import type { TileMetrics } from './tile-layout';

const STATUS_ICONS: Partial<Record<ParticipantStatus, ComponentProps<typeof Icon>>> = {
  ringing: { icon: BellRing, color: 'secondaryOnFill' },
  connecting: { icon: Ellipsis, color: 'secondaryOnFill' },
  reconnecting: { icon: WifiOff, color: 'warning' },
  muted: { icon: MicOff, color: 'secondaryOnFill' },
  speaking: { icon: AudioLines, color: 'success' },
};

interface ParticipantTileProps extends TileMetrics {
  /** Null until a new member is synced. */
  profile: Profile | null;
  isCurrentUser: boolean;
  status: ParticipantStatus;
}

export function ParticipantTile({
  profile,
  isCurrentUser,
  status,
  avatarSize,
  hasStatusLine,
}: ParticipantTileProps): ReactElement {
  const styles = useStyles();
  const firstName = profile ? getFirstName(profile) : 'Someone';
  const name = isCurrentUser ? 'You' : firstName;
  const progressText = PROGRESS_TEXTS[status];
  const statusLine = hasStatusLine ? progressText : undefined;
  const statusIcon = statusLine === undefined ? STATUS_ICONS[status] : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={status === 'silent' ? name : `${name}, ${status}`}
      style={[styles.tile, { gap: avatarSize / 8 }, status === 'speaking' && styles.speakingTile]}
    >
      <View style={progressText !== undefined && styles.absentAvatar}>
        {profile ? (
          <UserAvatar profile={profile} size={avatarSize} />
        ) : (
          <Avatar name="" colorSeed="" size={avatarSize} />
        )}
      </View>
      <View style={styles.caption}>
        <View style={styles.nameLine}>
          <Text {...BAR_LINE_PROPS} variant="headline" directionFrom={name} style={styles.name}>
            {name}
          </Text>
          {statusIcon && <Icon {...statusIcon} size={16} />}
        </View>
        {statusLine !== undefined && (
          <Text
            {...BAR_LINE_PROPS}
            variant="footnote"
            color="secondaryOnFill"
            align="center"
            style={styles.statusLine}
          >
            {statusLine}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: 22,
    backgroundColor: colors.tintOnFill,
  },
  speakingTile: { borderColor: colors.success },
  absentAvatar: { opacity: 0.45 },
  caption: { alignSelf: 'stretch' },
  nameLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  name: { flexShrink: 1 },
  statusLine: { position: 'absolute', top: '100%', width: '100%' },
}));
