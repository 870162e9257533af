import type { Conversation } from '@all-one/protocol';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { getCallTitle, type DisplayedCall } from '../displayed-call';
import { CallHeader } from './CallHeader';
import { InviteSheet } from './InviteSheet';
import { ParticipantGrid } from './ParticipantGrid';

interface GroupCallProps {
  call: DisplayedCall;
  conversation: Conversation;
  onInvite: (userId: string) => void;
  onMinimize: () => void;
}

export function GroupCall({
  call,
  conversation,
  onInvite,
  onMinimize,
}: GroupCallProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentUserId, participants, status, statusText } = call;
  const title = getCallTitle(call);
  return (
    <>
      <CallHeader onMinimize={onMinimize}>
        <View style={styles.title}>
          <Text
            {...BAR_LINE_PROPS}
            align="center"
            role="heading"
            variant="headline"
            directionFrom={title}
          >
            {title}
          </Text>
          <Text
            {...BAR_LINE_PROPS}
            align="center"
            variant="footnote"
            color={status === 'reconnecting' ? 'warning' : 'secondaryOnFill'}
            isTabular
          >
            {statusText}
          </Text>
        </View>
        <IconButton icon={UserPlus} label="Ring a member" onPress={() => setIsSheetOpen(true)} />
      </CallHeader>
      <ParticipantGrid
        conversation={conversation}
        currentUserId={currentUserId}
        participants={participants}
      />
      <InviteSheet
        isOpen={isSheetOpen}
        members={conversation.members}
        participants={participants}
        onInvite={onInvite}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
