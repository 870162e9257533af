import { findPeerProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Text } from '../../../ui/Text';
import { getConversationTitle } from '../../conversations/conversation-title';
import { ConversationAvatar } from '../../conversations/ConversationAvatar';
import { useMessageContext } from '../message-context';
import { FeatureTips } from './FeatureTips';

export interface EmptyTimelineProps {
  conversation: Conversation;
  currentUserId: string;
}

export function EmptyTimeline({ conversation, currentUserId }: EmptyTimelineProps): ReactElement {
  const { canSend } = useMessageContext();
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
      <SectionTitle style={styles.status}>No messages yet</SectionTitle>
      {canSend && <FeatureTips />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Near the top, where the keyboard does not cover it.
  content: { alignItems: 'center', gap: 4, padding: 20, paddingTop: 48 },
  title: { marginTop: 10 },
  status: { marginTop: 24, marginBottom: 8, textAlign: 'center' },
});
