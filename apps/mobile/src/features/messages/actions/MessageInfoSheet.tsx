import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { getMemberName } from '../../conversations/member-name';
import { UserAvatar } from '../../users/UserAvatar';
import { useMessageContext, type MessageProps } from '../message-context';
import { formatMessageTimes, listMemberSections } from './message-details';

interface MessageInfoSheetProps extends MessageProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageInfoSheet({
  message,
  conversation,
  ...sheetProps
}: MessageInfoSheetProps): ReactElement {
  const { currentUserId, getServerTime } = useMessageContext();
  return (
    <Sheet
      {...sheetProps}
      title="Message info"
      description={formatMessageTimes(message, getServerTime())}
    >
      {listMemberSections(message, conversation).map(({ title, members }) => (
        <View key={title} role="group" aria-label={title} style={styles.section}>
          <SectionTitle>{title}</SectionTitle>
          {members.map(({ profile, emoji }) => (
            <PersonRow
              key={profile.id}
              avatar={<UserAvatar profile={profile} size={PERSON_ROW_AVATAR_SIZE} />}
              title={getMemberName(conversation, profile.id, currentUserId)}
              trailing={emoji !== undefined && <Text variant="title">{emoji}</Text>}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 8 },
});
