import type { Profile } from '@all-one/protocol';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { ConversationNameRow } from '../../conversations/ConversationNameRow';
import { getFirstName } from '../../users/first-name';
import type { Relationship } from './cached-user-query';
import { ContactSection } from './ContactSection';
import { ProfileActionTiles } from './ProfileActionTiles';
import type { ProfileActions } from './use-profile-actions';

interface RelationshipSectionsProps {
  profile: Profile;
  relationship: Relationship;
  currentUserId: string;
  actions: ProfileActions;
  isNumberHidden: boolean;
  conversationSettings?: ReactNode;
}

export function RelationshipSections({
  profile,
  relationship: { contact, isBlocked, directConversation, commonGroups },
  currentUserId,
  actions,
  isNumberHidden,
  conversationSettings,
}: RelationshipSectionsProps): ReactElement {
  return (
    <>
      {isBlocked ? (
        <Notice
          icon={Ban}
          tone="danger"
          title={`You blocked ${getFirstName(profile)}`}
          description="Their calls and direct messages don't reach you."
        >
          <Button
            label="Unblock"
            isCompact
            isLoading={actions.isUnblocking}
            onPress={() => actions.onUnblock(profile)}
          />
        </Notice>
      ) : (
        <>
          <ProfileActionTiles directConversation={directConversation} actions={actions} />
          <ContactSection contact={contact} isNumberHidden={isNumberHidden} actions={actions} />
          {conversationSettings}
        </>
      )}
      {commonGroups.length > 0 && (
        <Section title="Groups in common">
          {commonGroups.map((group) => (
            <ConversationNameRow
              key={group.id}
              conversation={group}
              currentUserId={currentUserId}
              onPress={() => actions.onOpenGroup(group.id)}
            />
          ))}
        </Section>
      )}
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
