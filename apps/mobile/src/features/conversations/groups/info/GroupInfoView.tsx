import Building2 from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../../../ui/FormScrollView';
import { IconButton } from '../../../../ui/IconButton';
import { ListRow } from '../../../../ui/ListRow';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { StackHeader } from '../../../../ui/StackHeader';
import { Text } from '../../../../ui/Text';
import { getConversationTitle } from '../../conversation-title';
import { ConversationAvatar } from '../../ConversationAvatar';
import {
  ConversationSettingsSection,
  type ConversationSettingsSectionProps,
} from '../../settings/ConversationSettingsSection';
import { isGroupOwner } from '../group-owner';
import { formatMemberCount } from '../member-count';
import { MemberSection, type MemberSectionProps } from './MemberSection';

export interface GroupInfoViewProps extends ConversationSettingsSectionProps, MemberSectionProps {
  sipSummary?: string;
  onOpenSipSettings: () => void;
  onEdit: () => void;
  onLeave: () => void;
  onBack: () => void;
}

export function GroupInfoView(props: GroupInfoViewProps): ReactElement {
  const { conversation, currentUserId, onEdit, onLeave, onBack } = props;
  const title = getConversationTitle(conversation, currentUserId);
  const editButton = isGroupOwner(conversation, currentUserId) && (
    <IconButton icon={Pencil} label="Edit group" color="accent" onPress={onEdit} />
  );
  return (
    <Screen variant="grouped">
      <StackHeader title="Group info" actions={editButton} onBack={onBack} />
      <FormScrollView>
        <View style={styles.heading}>
          <ConversationAvatar
            conversation={conversation}
            currentUserId={currentUserId}
            size={104}
          />
          <Text
            role="heading"
            variant="title"
            align="center"
            directionFrom={title}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="subhead" color="secondaryText">
            {formatMemberCount(conversation.members.length)}
          </Text>
        </View>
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
        <MemberSection {...props} />
        <Section>
          <ListRow title="Leave group" icon={LogOut} tone="destructive" onPress={onLeave} />
        </Section>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2 },
  title: { alignSelf: 'stretch', marginTop: 10 },
});
