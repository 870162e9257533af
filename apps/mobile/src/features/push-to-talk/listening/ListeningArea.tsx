import type { Conversation } from '@all-one/protocol';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../session/use-session';
import { SipEndpointBar } from './SipEndpointBar';
import { SpeakerBanner } from './SpeakerBanner';

interface ListeningAreaProps {
  conversation: Conversation;
  children: ReactNode;
}

/** Stays in the conversation's room while its screen has focus, and shows who is talking. */
export function ListeningArea({ conversation, children }: ListeningAreaProps): ReactElement {
  const { pushToTalk, voicePlayer } = useSession();
  const conversationId = conversation.id;

  useFocusEffect(
    useCallback(() => {
      const stopWatching = pushToTalk.liveAudio.watchConversation(conversationId);
      // No other screen has controls for a hold or for playback.
      return () => {
        pushToTalk.endHold('interrupted');
        voicePlayer.stop();
        stopWatching();
      };
    }, [pushToTalk, voicePlayer, conversationId]),
  );

  return (
    <>
      <SipEndpointBar conversationId={conversationId} />
      <View style={styles.area}>
        {children}
        <SpeakerBanner conversation={conversation} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
