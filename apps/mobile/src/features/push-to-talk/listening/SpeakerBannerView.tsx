import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { IconButton } from '../../../ui/IconButton';
import { Pressable } from '../../../ui/Pressable';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { createThemedStyles, DURATIONS_MS, FLOATING_SHADOW, RADII } from '../../../ui/theme';
import { SipEndpointAvatar } from '../../sip-endpoints/SipEndpointAvatar';
import { UserAvatar } from '../../users/UserAvatar';
import { getSpeakerLabel, type SpeakerProfile } from '../speaker-label';
import { useIsNarrow } from '../use-is-narrow';
import { SpeakingBars } from './SpeakingBars';

const AVATAR_SIZE = 36;
const ENTERING_ANIMATION = FadeInUp.duration(DURATIONS_MS.fast);
const EXITING_ANIMATION = FadeOut.duration(DURATIONS_MS.fast);

export interface SpeakerBannerViewProps {
  speaker: SpeakerProfile;
  isSilenced: boolean;
  onChangeSilenced: (isSilenced: boolean) => void;
  /** Given while the speaker's conversation is not on screen. */
  link?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** Floats at the top of its parent, so that nothing moves when someone starts talking. */
export function SpeakerBannerView(props: SpeakerBannerViewProps): ReactElement {
  const { speaker, isSilenced, link } = props;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const summary = (
    <>
      <View style={styles.ring}>
        {speaker.sipEndpointLabel ? (
          <SipEndpointAvatar size={AVATAR_SIZE} />
        ) : (
          <UserAvatar profile={speaker} size={AVATAR_SIZE} />
        )}
      </View>
      <View style={styles.lines}>
        <Text
          {...BAR_LINE_PROPS}
          variant="headline"
          color="pushToTalkAccent"
          ellipsizeMode="middle"
        >
          {getSpeakerLabel(speaker)}
        </Text>
        {link && (
          <Text
            {...BAR_LINE_PROPS}
            variant="footnote"
            color="secondaryText"
            align="left"
            directionFrom={link.label}
          >
            {link.label}
          </Text>
        )}
      </View>
      {!isSilenced && !isNarrow && <SpeakingBars />}
    </>
  );
  return (
    <Animated.View
      role="status"
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={[styles.banner, props.style]}
    >
      {link ? (
        <Pressable
          aria-label={`${getSpeakerLabel(speaker)}, ${link.label}`}
          onPress={() => link.onPress()}
          style={styles.summary}
        >
          {summary}
        </Pressable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <IconButton
        icon={isSilenced ? VolumeX : Volume2}
        label={isSilenced ? 'Listen' : 'Silence'}
        color="pushToTalkAccent"
        onPress={() => props.onChangeSilenced(!isSilenced)}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: 8,
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.pushToTalkTint,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 8,
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: 22, borderColor: colors.pushToTalkAccent },
  lines: { flex: 1 },
}));
