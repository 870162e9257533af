import { findPeerProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII } from '../../../ui/theme';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';

export interface EmptyTimelineProps {
  conversation: Conversation;
  currentUserId: string;
}

export function EmptyTimeline({ conversation, currentUserId }: EmptyTimelineProps): ReactElement {
  const styles = useStyles();
  const title = getConversationTitle(conversation, currentUserId);
  const bio = findPeerProfile(conversation, currentUserId)?.bio;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ConversationAvatar conversation={conversation} currentUserId={currentUserId} size={96} />
      <Text variant="title" align="center" directionFrom={title} style={styles.title}>
        {title}
      </Text>
      {bio ? (
        <Text variant="subhead" color="secondaryText" align="center" directionFrom={bio}>
          {bio}
        </Text>
      ) : null}
      <View style={styles.hint}>
        <Text variant="footnote" color="secondaryText" align="center">
          No messages yet
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Near the top, where the keyboard does not cover it.
  content: { alignItems: 'center', gap: 4, padding: 32, paddingTop: 72 },
  title: { marginTop: 10 },
  hint: {
    marginTop: 16,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.card,
    backgroundColor: colors.inputBackground,
  },
}));
