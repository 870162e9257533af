import ImageOff from 'lucide-react-native/icons/image-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../../ui/Badge';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { INFO_AVATAR_SIZE, InfoHeading, InfoSkeleton } from '../../conversations/info/InfoHeading';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';
import { RelationshipSections } from './RelationshipSections';
import type { ProfileActions } from './use-profile-actions';
import type { PublicProfileState } from './use-public-profile';

export interface PublicProfileViewProps {
  state: PublicProfileState;
  currentUserId: string;
  actions: ProfileActions;
  /** Set when the profile opens from Nearby, which shows a distance and never a number. */
  distanceKm?: number;
  /** The settings of the direct conversation, if one exists. */
  conversationSettings?: ReactNode;
  onBack: () => void;
}

export function PublicProfileView({
  onBack,
  ...contentProps
}: PublicProfileViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader onBack={onBack} />
      <ProfileContent {...contentProps} />
    </Screen>
  );
}

function ProfileContent({
  state,
  distanceKm,
  ...sectionProps
}: Omit<PublicProfileViewProps, 'onBack'>): ReactElement {
  if (state.status === 'loading') {
    return (
      <FormScrollView>
        <InfoSkeleton />
      </FormScrollView>
    );
  }
  if (state.status === 'failed') {
    const { error, onRetry } = state;
    return <ErrorState title="Couldn't load this profile" description={error} onRetry={onRetry} />;
  }

  const { profile, relationship } = state;
  if (profile.isDeleted) {
    return (
      <EmptyState
        icon={UserRoundX}
        satelliteIcons={[MessageCircleOff, ImageOff, PhoneOff]}
        title={getDisplayName(profile)}
        description="This person deleted their account, so you can't message or call them."
      />
    );
  }
  const isFromNearby = distanceKm !== undefined;
  return (
    <FormScrollView>
      <InfoHeading
        avatar={<UserAvatar profile={profile} size={INFO_AVATAR_SIZE} />}
        title={getDisplayName(profile)}
        description={profile.bio}
        badge={
          isFromNearby &&
          !relationship.isBlocked && <Badge text={`${distanceKm} km away`} tone="accent" />
        }
      />
      <RelationshipSections
        {...sectionProps}
        profile={profile}
        relationship={relationship}
        isNumberHidden={isFromNearby}
      />
    </FormScrollView>
  );
}
