import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from '../../../ui/ErrorState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { Skeleton } from '../../../ui/Skeleton';
import { StackHeader } from '../../../ui/StackHeader';
import { RADII, SIZES } from '../../../ui/theme';
import { ProfileHeading, ProfileHeadingSkeleton } from './ProfileHeading';
import { RelationshipSections } from './RelationshipSections';
import type { ProfileActions } from './use-profile-actions';
import type { PublicProfileState } from './use-public-profile';

interface ProfileContentProps {
  state: PublicProfileState;
  actions: ProfileActions;
  /** Set when the profile opens from Nearby, which shows a distance and never a number. */
  distanceKm?: number;
  /** The settings of the direct conversation, if one exists. */
  conversationSettings?: ReactNode;
}

export function PublicProfileView({
  onBack,
  ...contentProps
}: ProfileContentProps & { onBack: () => void }): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader onBack={onBack} />
      <ProfileContent {...contentProps} />
    </Screen>
  );
}

function ProfileContent({
  state,
  actions,
  distanceKm,
  conversationSettings,
}: ProfileContentProps): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <FormScrollView>
          <ProfileHeadingSkeleton />
          <Skeleton width="100%" height={SIZES.control} radius={RADII.control} />
          <Skeleton width="100%" height={3 * SIZES.control} radius={RADII.card} />
        </FormScrollView>
      );
    case 'failed':
      return (
        <ErrorState
          title="Couldn't load this profile"
          description={state.error}
          onRetry={state.onRetry}
        />
      );
    case 'loaded':
      return (
        <FormScrollView>
          <ProfileHeading
            profile={state.profile}
            isBlocked={state.relationship.isBlocked}
            distanceKm={distanceKm}
          />
          {!state.profile.isDeleted && (
            <RelationshipSections
              profile={state.profile}
              relationship={state.relationship}
              actions={actions}
              isNumberHidden={distanceKm !== undefined}
              conversationSettings={conversationSettings}
            />
          )}
        </FormScrollView>
      );
  }
}
