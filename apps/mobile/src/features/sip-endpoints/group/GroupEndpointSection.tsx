import { findConversationProfile } from '@all-one/client';
import type { Conversation, GroupSipEndpoint } from '@all-one/protocol';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { RowContainer } from '../../../ui/RowContainer';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { isGroupOwner } from '../../conversations/groups/group-owner';
import { getOwnerLabel } from '../owner-label';

export interface GroupEndpointSectionProps {
  conversation: Conversation;
  currentUserId: string;
  endpoints: GroupSipEndpoint[];
  onChangePermitted: (endpointId: string, isPermitted: boolean) => void;
  onAddEndpoint: () => void;
}

export function GroupEndpointSection(props: GroupEndpointSectionProps): ReactElement {
  const { conversation, currentUserId, endpoints } = props;
  const isOwner = isGroupOwner(conversation, currentUserId);
  const footer = isOwner
    ? "These are the members' SIP endpoints. Anyone at an allowed phone can hear the walkie-talkie."
    : "Anyone at one of these phones can hear the walkie-talkie. The group's owner chooses them.";
  return (
    <Section title="Allowed phones" footer={footer}>
      {endpoints.map((endpoint) => (
        <GroupEndpointRow {...props} key={endpoint.id} endpoint={endpoint} />
      ))}
      {endpoints.length === 0 && (
        <RowContainer>
          <Text color="secondaryText">{isOwner ? 'No member has one yet' : 'None yet'}</Text>
        </RowContainer>
      )}
      {endpoints.length === 0 && isOwner && (
        <ListRow title="Add your own" icon={Plus} tone="accent" onPress={props.onAddEndpoint} />
      )}
    </Section>
  );
}

function GroupEndpointRow({
  conversation,
  currentUserId,
  endpoint: { id, label, ownerId, isPermitted, isConnected },
  onChangePermitted,
}: GroupEndpointSectionProps & { endpoint: GroupSipEndpoint }): ReactElement {
  const owner = findConversationProfile(conversation, ownerId);
  const ownerLabel = owner ? getOwnerLabel(owner, currentUserId) : 'a member';
  const rowProps = {
    title: label,
    subtitle: isConnected ? `Listening now · added by ${ownerLabel}` : `Added by ${ownerLabel}`,
    icon: Building2,
    iconGradient: isConnected ? 'orange' : 'blue',
  } as const;
  if (!isGroupOwner(conversation, currentUserId)) return <ListRow {...rowProps} />;
  return (
    <SwitchRow {...rowProps} isOn={isPermitted} onChange={(isOn) => onChangePermitted(id, isOn)} />
  );
}
