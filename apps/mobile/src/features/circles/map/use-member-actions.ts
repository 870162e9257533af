import type { Coordinates } from '@all-one/protocol';
import { Platform } from 'react-native';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { useToast } from '../../../ui/use-toast';
import { useCallUser } from '../../calls/use-start-call';
import { useDirectConversationAction } from '../../conversations/use-direct-conversation-action';
import type { MemberActions } from './MemberDetails';

/** Android lets the user choose any installed maps app for a `geo:` URI (RFC 5870). */
function getDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
}

export function useMemberActions(): MemberActions {
  const navigation = useAppNavigation();
  const { links } = useServices();
  const showToast = useToast();
  const callUser = useCallUser();
  const messageUser = useDirectConversationAction((conversationId) =>
    navigation.navigate('Conversation', { conversationId }),
  );

  return {
    isOpeningConversation: messageUser.pendingUserId !== null,
    isStartingCall: callUser.pendingUserId !== null,
    onMessage: messageUser.runAction,
    onCall: callUser.runAction,
    onOpenDirections: (destination) => {
      links
        .openUrl(getDirectionsUrl(destination))
        .catch(() => showToast('Install a maps app to get directions.', 'error'));
    },
  };
}
