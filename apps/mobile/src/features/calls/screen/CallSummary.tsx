import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
import { SipEndpointAvatar } from '../../sip-endpoints/SipEndpointAvatar';
import type { CallStatus } from '../call-status';
import { getCallTitle, type DisplayedCall } from '../displayed-call';
import { AvatarRings } from './AvatarRings';
import { SipCallerDetails } from './SipCallerDetails';

const DEFAULT_LAYOUT = { avatarSize: 128, paddingHorizontal: 24 };
const LARGE_TEXT_LAYOUT = { avatarSize: 56, paddingHorizontal: 12 };
const MAX_LARGE_TITLE_LENGTH = 24;
const PULSING_STATUSES: CallStatus[] = ['incoming', 'calling', 'ringing'];

/** Who the call is with, and its status. */
export function CallSummary({ call }: { call: DisplayedCall }): ReactElement {
  const { currentUserId, sipCaller, status, statusText, peerStatus, ending } = call;
  const title = getCallTitle(call);
  const isLive = status === 'live';
  const note = isLive && peerStatus === 'muted' ? 'Their microphone is off' : ending?.description;
  const { avatarSize, paddingHorizontal } = useHasLargeText() ? LARGE_TEXT_LAYOUT : DEFAULT_LAYOUT;
  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingHorizontal }]}>
      <View style={styles.topSpace} />
      <AvatarRings
        avatarSize={avatarSize}
        isVisible={PULSING_STATUSES.includes(status) || (isLive && peerStatus === 'speaking')}
      >
        <CallAvatar call={call} size={avatarSize} />
      </AvatarRings>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          directionFrom={title}
        >
          {title}
        </Text>
        {!(sipCaller && status === 'incoming') && (
          <Text
            color={status === 'reconnecting' ? 'warning' : 'secondaryOnFill'}
            align="center"
            isTabular
          >
            {statusText}
          </Text>
        )}
        {sipCaller && !ending && (
          <SipCallerDetails sipCaller={sipCaller} currentUserId={currentUserId} />
        )}
        {note !== undefined && (
          <Text variant="subhead" color="secondaryText" align="center">
            {note}
          </Text>
        )}
      </View>
      <View style={styles.bottomSpace} />
    </ScrollView>
  );
}

function CallAvatar({ call, size }: { call: DisplayedCall; size: number }): ReactElement {
  const { conversation, currentUserId, sipCaller } = call;
  if (sipCaller) return <SipEndpointAvatar size={size} />;
  if (!conversation) return <Avatar name="" colorSeed={currentUserId} size={size} />;
  return (
    <ConversationAvatar conversation={conversation} currentUserId={currentUserId} size={size} />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
  topSpace: { flex: 1, maxHeight: 24 },
  text: { alignSelf: 'stretch', gap: 6, marginTop: 20 },
  bottomSpace: { flex: 1 },
});
