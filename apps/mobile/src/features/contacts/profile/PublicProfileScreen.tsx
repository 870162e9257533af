import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { BlockDialog } from '../BlockDialog';
import { ReportSheet } from '../ReportSheet';
import { DirectConversationSettings } from './DirectConversationSettings';
import { PublicProfileView } from './PublicProfileView';
import { RemoveContactDialog } from './RemoveContactDialog';
import { useProfileActions } from './use-profile-actions';
import { usePublicProfile } from './use-public-profile';

export function PublicProfileScreen({
  route,
  navigation,
}: ScreenProps<'PublicProfile'>): ReactElement {
  const session = useSession();
  const state = usePublicProfile(route.params.userId);
  const { actions, overlays } = useProfileActions(route.params.userId);
  const { removeContactDialog, openOverlay, onClose } = overlays;
  const profile = state.status === 'loaded' ? state.profile : null;
  const conversation = state.status === 'loaded' ? state.relationship.directConversation : null;
  return (
    <>
      <PublicProfileView
        state={state}
        currentUserId={session.userId}
        actions={actions}
        distanceKm={route.params.distanceKm}
        conversationSettings={
          conversation && <DirectConversationSettings conversation={conversation} />
        }
        onBack={() => navigation.goBack()}
      />
      {profile && (
        <>
          <RemoveContactDialog profile={profile} {...removeContactDialog} />
          <BlockDialog profile={profile} isOpen={openOverlay === 'block'} onClose={onClose} />
          <ReportSheet profile={profile} isOpen={openOverlay === 'report'} onClose={onClose} />
        </>
      )}
    </>
  );
}
