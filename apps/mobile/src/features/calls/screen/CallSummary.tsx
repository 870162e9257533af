import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Text } from '../../../ui/Text';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
import { SipEndpointAvatar } from '../../sip-endpoints/SipEndpointAvatar';
import type { CallStatus } from '../call-status';
import { getCallTitle, type DisplayedCall } from '../displayed-call';
import { AvatarRings } from './AvatarRings';
import { SipCallerDetails } from './SipCallerDetails';

const AVATAR_SIZE = 128;
const PULSING_STATUSES: CallStatus[] = ['incoming', 'calling', 'ringing'];

/** Who the call is with, and its status. */
export function CallSummary({ call }: { call: DisplayedCall }): ReactElement {
  const { currentUserId, sipCaller, status, statusText, peerStatus, ending } = call;
  const title = getCallTitle(call);
  const isLive = status === 'live';
  const note = isLive && peerStatus === 'muted' ? 'Their microphone is off' : ending?.description;
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <View style={styles.topSpace} />
      <AvatarRings
        avatarSize={AVATAR_SIZE}
        isVisible={PULSING_STATUSES.includes(status) || (isLive && peerStatus === 'speaking')}
      >
        <CallAvatar call={call} />
      </AvatarRings>
      <View style={styles.text}>
        <Text
          role="heading"
          variant="largeTitle"
          align="center"
          numberOfLines={2}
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

function CallAvatar({ call }: { call: DisplayedCall }): ReactElement {
  const { conversation, currentUserId, sipCaller } = call;
  if (sipCaller) return <SipEndpointAvatar size={AVATAR_SIZE} />;
  if (!conversation) return <Avatar name="" colorSeed={currentUserId} size={AVATAR_SIZE} />;
  return (
    <ConversationAvatar
      conversation={conversation}
      currentUserId={currentUserId}
      size={AVATAR_SIZE}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 32 },
  topSpace: { flex: 1, maxHeight: 24 },
  text: { alignSelf: 'stretch', gap: 6, marginTop: 20 },
  bottomSpace: { flex: 1 },
});
