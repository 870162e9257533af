import type { Conversation } from '@all-one/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ActionTile, ActionTileRow } from '../../../ui/ActionTile';
import { MuteTile } from '../../conversations/info/MuteTile';
import type { ProfileActions } from './use-profile-actions';

interface ProfileActionTilesProps {
  directConversation: Conversation | null;
  actions: ProfileActions;
}

export function ProfileActionTiles({
  directConversation,
  actions,
}: ProfileActionTilesProps): ReactElement {
  return (
    <ActionTileRow>
      <ActionTile
        label="Message"
        icon={MessageCircle}
        variant="filled"
        isLoading={actions.isOpeningConversation}
        onPress={actions.onOpenConversation}
      />
      <ActionTile
        label="Call"
        icon={Phone}
        isLoading={actions.isStartingCall}
        onPress={actions.onCall}
      />
      {directConversation && (
        <MuteTile
          isMuted={directConversation.isMuted}
          onChange={(isMuted) => actions.onChangeMuted(directConversation.id, isMuted)}
        />
      )}
    </ActionTileRow>
  );
}
