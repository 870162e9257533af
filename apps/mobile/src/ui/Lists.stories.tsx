import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { ErrorState } from './ErrorState';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { LargeTitleHeader } from './LargeTitleHeader';
import { ListRow } from './ListRow';
import { PersonListSkeleton } from './PersonListSkeleton';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from './PersonRow';
import { Screen } from './Screen';
import { Section } from './Section';
import { ignoreEvent, type Story } from './story';
import { SwitchRow } from './SwitchRow';

const PEOPLE = [
  {
    name: 'Noor Haddad',
    bio: 'Climbing partner wanted',
    badge: <Badge text="3" />,
    isOnline: true,
  },
  { name: '👨‍👩‍👧‍👦 Family', bio: '4 members', badge: <Badge text="24" tone="neutral" /> },
  { name: 'נועה לוי', bio: 'שלום Bob 123!' },
  { name: 'Maximiliana Featherstonehaugh-Montgomery', badge: <Badge text="Owner" tone="accent" /> },
];

export const People: Story = () => (
  <Screen>
    <LargeTitleHeader
      title="People"
      actions={<IconButton icon={Plus} label="Add" variant="filled" onPress={ignoreEvent} />}
    />
    {PEOPLE.map(({ name, bio, badge, isOnline }) => (
      <PersonRow
        key={name}
        avatar={
          <Avatar name={name} colorSeed={name} size={PERSON_ROW_AVATAR_SIZE} isOnline={isOnline} />
        }
        title={name}
        subtitle={bio}
        trailing={badge}
        onPress={ignoreEvent}
      />
    ))}
    <PersonListSkeleton rowCount={4} />
  </Screen>
);

export const Sections: Story = () => (
  <Screen variant="grouped">
    <LargeTitleHeader title="Sections" />
    <FormScrollView>
      <Section>
        <ListRow
          title="Default message lifetime"
          value="Off"
          icon={Timer}
          iconGradient="violet"
          hasChevron
          onPress={ignoreEvent}
        />
        <ListRow
          title="Blocked users"
          value="2"
          icon={Ban}
          iconGradient="pink"
          hasChevron
          onPress={ignoreEvent}
        />
      </Section>
      <Section title="This chat" footer="Only you see these settings.">
        <SwitchRow
          title="Mute"
          subtitle="No notifications"
          icon={BellOff}
          iconGradient="orange"
          isOn
          onChange={ignoreEvent}
        />
        <SwitchRow title="Pin" icon={Pin} iconGradient="blue" isOn={false} onChange={ignoreEvent} />
      </Section>
      <Section>
        <ListRow title="Add members" icon={Plus} tone="accent" onPress={ignoreEvent} />
        <ListRow title="Leave group" tone="destructive" onPress={ignoreEvent} />
      </Section>
    </FormScrollView>
  </Screen>
);

export const LoadFailed: Story = () => (
  <Screen>
    <LargeTitleHeader title="People" />
    <ErrorState
      title="Couldn't load people"
      description="Check your connection and try again."
      onRetry={ignoreEvent}
    />
  </Screen>
);
