import type { Profile } from '@all-one/protocol';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { getFirstName } from '../../users/first-name';
import { UserAvatar } from '../../users/UserAvatar';
import type { ParticipantStatus } from '../call-participants';
import { PROGRESS_TEXTS } from '../displayed-call';

interface ParticipantTileProps {
  /** Null until a new member is synced. */
  profile: Profile | null;
  isCurrentUser: boolean;
  status: ParticipantStatus;
  avatarSize: number;
}

export function ParticipantTile({
  profile,
  isCurrentUser,
  status,
  avatarSize,
}: ParticipantTileProps): ReactElement {
  const styles = useStyles();
  const firstName = profile ? getFirstName(profile) : 'Someone';
  const name = isCurrentUser ? 'You' : firstName;
  const progressText = PROGRESS_TEXTS[status];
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
        <Text {...BAR_LINE_PROPS} variant="headline" directionFrom={name} style={styles.name}>
          {name}
        </Text>
        {status === 'speaking' && <Icon icon={AudioLines} color="success" size={16} />}
        {status === 'muted' && <Icon icon={MicOff} color="secondaryOnFill" size={16} />}
        {progressText !== undefined && (
          <Text {...BAR_LINE_PROPS} variant="footnote" color="secondaryOnFill">
            {progressText}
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
    padding: 6,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: 24,
    backgroundColor: colors.tintOnFill,
  },
  speakingTile: { borderColor: colors.success },
  absentAvatar: { opacity: 0.45 },
  caption: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  name: { maxWidth: '80%' },
}));
