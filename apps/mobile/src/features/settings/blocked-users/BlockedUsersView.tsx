import type { Profile } from '@all-one/protocol';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { CacheErrorState } from '../../../ui/CacheErrorState';
import { EmptyState } from '../../../ui/EmptyState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { getDisplayName } from '../../users/display-name';
import { UserAvatar } from '../../users/UserAvatar';

interface BlockedUsersViewProps {
  /** Undefined while loading. */
  blockedUsers: Profile[] | undefined;
  hasFailed: boolean;
  isUnblocking: boolean;
  onUnblock: (profile: Profile) => void;
  onRetry: () => void;
  onBack: () => void;
}

export function BlockedUsersView({ onBack, ...listProps }: BlockedUsersViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Blocked users" onBack={onBack} />
      <BlockedUserList {...listProps} />
    </Screen>
  );
}

function BlockedUserList({
  blockedUsers,
  hasFailed,
  isUnblocking,
  onUnblock,
  onRetry,
}: Omit<BlockedUsersViewProps, 'onBack'>): ReactElement {
  if (hasFailed) return <CacheErrorState title="Couldn't load blocked users" onRetry={onRetry} />;
  if (blockedUsers?.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        satelliteIcons={[BellOff, EyeOff, Ban]}
        title="No blocked users"
        description="To block someone, open their profile from a chat. They won't be told."
      />
    );
  }
  return (
    <FormScrollView>
      <Section footer="Their calls and direct messages don't reach you. They can't add you to groups or circles, or see where you are. Unblocking doesn't deliver what they sent in the meantime.">
        {!blockedUsers && <PersonListSkeleton rowCount={2} />}
        {blockedUsers?.map((profile) => (
          <PersonRow
            key={profile.id}
            avatar={<UserAvatar profile={profile} size={PERSON_ROW_AVATAR_SIZE} />}
            title={getDisplayName(profile)}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${getDisplayName(profile)}`}
                variant="tinted"
                isCompact
                isDisabled={isUnblocking}
                onPress={() => onUnblock(profile)}
              />
            }
          />
        ))}
      </Section>
    </FormScrollView>
  );
}
