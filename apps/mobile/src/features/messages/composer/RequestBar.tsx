import { findConversationProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { BlockDialog } from '../../contacts/BlockDialog';
import { ReportSheet } from '../../contacts/ReportSheet';
import { RequestBarView } from './RequestBarView';

export function RequestBar({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { conversations } = useSession();
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();
  const [openOverlay, setOpenOverlay] = useState<'block' | 'report' | null>(null);
  const isGroup = conversation.type === 'group';
  const inviter = findConversationProfile(conversation, conversation.inviterId);
  if (!inviter) return null;

  function acceptRequest(): void {
    conversations.updateMembership(conversation.id, { isAccepted: true }).catch(showErrorToast);
  }

  function leaveConversation(): void {
    navigation.goBack();
    if (isGroup) conversations.leaveGroup(conversation.id).catch(showErrorToast);
  }

  return (
    <>
      <RequestBarView
        inviter={inviter}
        isGroup={isGroup}
        onAccept={acceptRequest}
        onBlock={() => setOpenOverlay('block')}
        onReport={() => setOpenOverlay('report')}
      />
      <BlockDialog
        profile={inviter}
        isOpen={openOverlay === 'block'}
        onClose={() => setOpenOverlay(null)}
        onBlocked={leaveConversation}
      />
      <ReportSheet
        profile={inviter}
        isOpen={openOverlay === 'report'}
        onClose={() => setOpenOverlay(null)}
      />
    </>
  );
}
