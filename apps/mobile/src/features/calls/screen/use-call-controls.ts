import { useCallback, useSyncExternalStore } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { logUnexpectedError } from '../../../session/log-unexpected-error';
import { useSession } from '../../../session/use-session';
import { useCallError } from '../use-call-error';
import { useCallConversation } from '../use-start-call';
import type { CallViewProps } from './CallView';

export function useCallControls(): Omit<CallViewProps, 'call'> {
  const { calls } = useSession();
  const { audioRouting, haptics } = useServices();
  const navigation = useAppNavigation();
  const showCallError = useCallError();
  const callConversation = useCallConversation();

  function acceptCall(): void {
    const call = calls.getIncomingCall();
    if (call) calls.joinCall(call).catch(showCallError);
  }

  function declineCall(): void {
    const call = calls.getIncomingCall();
    if (call) calls.declineCall(call.id).catch(logUnexpectedError);
  }

  function inviteMember(userId: string): void {
    const call = calls.getCurrentCall()?.call;
    if (call) calls.inviteMember(call.id, userId).catch(showCallError);
  }

  function callAgain(): void {
    const conversationId = calls.getCurrentCall()?.conversationId;
    if (conversationId) callConversation(conversationId);
  }

  function setMuted(isMuted: boolean): void {
    haptics.playEffect('selection');
    calls.setMuted(isMuted);
  }

  // A new identity would register the back handler again, ahead of an open sheet's.
  const closeScreen = useCallback(() => {
    if (calls.isInCall() || calls.getIncomingCall()) navigation.goBack();
    else calls.dismissEndedCall();
  }, [calls, navigation]);

  return {
    routes: useSyncExternalStore(audioRouting.subscribe, audioRouting.getRoutes),
    onSelectRoute: audioRouting.selectRoute,
    onAccept: acceptCall,
    onDecline: declineCall,
    onInvite: inviteMember,
    onChangeMuted: setMuted,
    onHangUp: () => calls.hangUp(),
    onCallAgain: callAgain,
    onClose: closeScreen,
  };
}
