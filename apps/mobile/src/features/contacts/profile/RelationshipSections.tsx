import type { Profile } from '@all-one/protocol';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { formatPhoneNumber } from '../../users/phone-number';
import type { Relationship } from './cached-user-query';
import { ProfileButtons } from './ProfileButtons';
import type { ProfileActions } from './use-profile-actions';

interface RelationshipSectionsProps {
  profile: Profile;
  relationship: Relationship;
  actions: ProfileActions;
  isNumberHidden: boolean;
  conversationSettings: ReactNode;
}

export function RelationshipSections({
  profile,
  relationship,
  actions,
  isNumberHidden,
  conversationSettings,
}: RelationshipSectionsProps): ReactElement {
  const { contact, isBlocked } = relationship;
  const phoneNumber = isNumberHidden ? null : (contact?.phoneNumber ?? null);
  return (
    <>
      <ProfileButtons profile={profile} relationship={relationship} actions={actions} />
      {phoneNumber !== null && (
        <Section>
          <ListRow
            title={formatPhoneNumber(phoneNumber)}
            subtitle="All One number"
            aria-label={`Copy number, ${formatPhoneNumber(phoneNumber)}`}
            trailing={<Icon icon={Copy} color="accent" size={20} />}
            onPress={() => actions.onCopyPhoneNumber(phoneNumber)}
          />
        </Section>
      )}
      {!isBlocked && conversationSettings}
      <Section>
        {contact && (
          <ListRow
            title="Remove from contacts"
            icon={UserRoundMinus}
            onPress={actions.onRemoveContact}
          />
        )}
        {!isBlocked && (
          <ListRow title="Block user" icon={Ban} tone="destructive" onPress={actions.onBlock} />
        )}
        <ListRow title="Report user" icon={Flag} tone="destructive" onPress={actions.onReport} />
      </Section>
    </>
  );
}
