import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { FormScrollView } from '../../../ui/FormScrollView';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { SwitchRow } from '../../../ui/SwitchRow';
import { formatMemberCount } from '../../conversations/groups/member-count';
import { listJoinedMembers } from '../circle-members';
import { CircleHeading } from '../CircleHeading';
import { CircleDialogs, type CircleDialogsProps } from './CircleDialogs';
import { CircleEventSection } from './CircleEventSection';
import { CircleMemberSection, type CircleMemberSectionProps } from './CircleMemberSection';

export interface CircleInfoViewProps extends CircleMemberSectionProps, CircleDialogsProps {
  isMuted: boolean;
  nowMs: number;
  onRename: () => void;
  onOpenGeofences: () => void;
  onChangeMuted: (isMuted: boolean) => void;
  onLeave: () => void;
  onDelete: () => void;
  onBack: () => void;
}

export function CircleInfoView(props: CircleInfoViewProps): ReactElement {
  const { circle, currentUserId } = props;
  const isOwner = circle.ownerId === currentUserId;
  const members = listJoinedMembers(circle);
  return (
    <Screen variant="grouped">
      <StackHeader
        title="Circle info"
        actions={
          isOwner && (
            <IconButton
              icon={Pencil}
              label="Rename circle"
              color="accent"
              onPress={props.onRename}
            />
          )
        }
        onBack={props.onBack}
      />
      <FormScrollView>
        <CircleHeading
          name={circle.name}
          members={members}
          description={formatMemberCount(members.length)}
        />
        <Section footer="An SOS always alerts you, even with place alerts off.">
          <ListRow
            title="Places"
            value={String(circle.geofences.length)}
            icon={MapPinHouse}
            iconGradient="teal"
            hasChevron
            onPress={props.onOpenGeofences}
          />
          <SwitchRow
            title="Place alerts"
            subtitle="When someone arrives or leaves"
            icon={Bell}
            iconGradient="orange"
            isOn={!props.isMuted}
            onChange={(isOn) => props.onChangeMuted(!isOn)}
          />
        </Section>
        <CircleMemberSection {...props} />
        {circle.events.length > 0 && (
          <CircleEventSection events={circle.events} nowMs={props.nowMs} />
        )}
        <Section>
          <ListRow title="Leave circle" icon={LogOut} tone="destructive" onPress={props.onLeave} />
          {isOwner && (
            <ListRow
              title="Delete circle"
              icon={Trash2}
              tone="destructive"
              onPress={props.onDelete}
            />
          )}
        </Section>
      </FormScrollView>
      <CircleDialogs {...props} />
    </Screen>
  );
}
