import Building2 from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ActionTile, ActionTileRow } from '../../../../ui/ActionTile';
import { FormScrollView } from '../../../../ui/FormScrollView';
import { IconButton } from '../../../../ui/IconButton';
import { ListRow } from '../../../../ui/ListRow';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { StackHeader } from '../../../../ui/StackHeader';
import { getConversationTitle } from '../../conversation-title';
import { ConversationAvatar } from '../../ConversationAvatar';
import {
  ConversationSettingsSection,
  type ConversationSettingsSectionProps,
} from '../../info/ConversationSettingsSection';
import { INFO_AVATAR_SIZE, InfoHeading } from '../../info/InfoHeading';
import { MuteTile } from '../../info/MuteTile';
import { isGroupOwner } from '../group-owner';
import { formatMemberCount } from '../member-count';
import { MemberSection, type MemberSectionProps } from './MemberSection';

export interface GroupInfoViewProps extends ConversationSettingsSectionProps, MemberSectionProps {
  sipSummary?: string;
  onOpenConversation: () => void;
  onCall: () => void;
  onOpenSipSettings: () => void;
  onEdit: () => void;
  onLeave: () => void;
  onBack: () => void;
}

export function GroupInfoView(props: GroupInfoViewProps): ReactElement {
  const { conversation, currentUserId, onEdit, onLeave, onBack } = props;
  const editButton = isGroupOwner(conversation, currentUserId) && (
    <IconButton icon={Pencil} label="Edit group" color="accent" onPress={onEdit} />
  );
  return (
    <Screen variant="grouped">
      <StackHeader title="Group info" actions={editButton} onBack={onBack} />
      <FormScrollView>
        <InfoHeading
          avatar={
            <ConversationAvatar
              conversation={conversation}
              currentUserId={currentUserId}
              size={INFO_AVATAR_SIZE}
            />
          }
          title={getConversationTitle(conversation, currentUserId)}
          description={formatMemberCount(conversation.members.length)}
        />
        <ActionTileRow>
          <ActionTile
            label="Message"
            icon={MessageCircle}
            variant="filled"
            onPress={props.onOpenConversation}
          />
          <ActionTile label="Call" icon={Phone} onPress={props.onCall} />
          <MuteTile
            isMuted={conversation.isMuted}
            onChange={(isMuted) => props.onChangeMembership({ isMuted })}
          />
        </ActionTileRow>
        <MemberSection {...props} />
        <ConversationSettingsSection {...props} />
        <Section>
          <ListRow
            title="Desk phones"
            value={props.sipSummary}
            icon={Building2}
            iconGradient="blue"
            hasChevron
            onPress={props.onOpenSipSettings}
          />
        </Section>
        <Section>
          <ListRow title="Leave group" icon={LogOut} tone="destructive" onPress={onLeave} />
        </Section>
      </FormScrollView>
    </Screen>
  );
}
