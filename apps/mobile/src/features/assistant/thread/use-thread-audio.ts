import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { useSession } from '../../../session/use-session';

/** Plays new replies while the conversation is on screen, and ends its audio when it is not. */
export function useThreadAudio(conversationId: string): void {
  const { pushToTalk, replyPlayer, voicePlayer } = useSession();
  const isFocused = useIsFocused();
  const isOnScreen = useIsAppActive() && isFocused;

  useEffect(() => {
    if (!isOnScreen) return;
    const stopWatching = replyPlayer.watchConversation(conversationId);
    return () => {
      stopWatching();
      pushToTalk.endHold('interrupted');
      voicePlayer.stop();
    };
  }, [conversationId, isOnScreen, pushToTalk, replyPlayer, voicePlayer]);
}
