import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { ExampleSettings } from './ExampleSettings.fixtures';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { LargeTitleHeader } from './LargeTitleHeader';
import { Notice } from './Notice';
import { PersonListSkeleton } from './PersonListSkeleton';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from './PersonRow';
import { Screen } from './Screen';
import { StaleDataNotice } from './StaleDataNotice';
import { ignoreEvent, type Story } from './story';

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

export const Sections: Story = () => <ExampleSettings />;

export const Notices: Story = () => (
  <Screen variant="grouped">
    <LargeTitleHeader title="Notices" />
    <FormScrollView>
      <Notice
        tone="accent"
        icon={Smartphone}
        title="Sharing from another phone"
        description="Only one device shares at a time."
      />
      <Notice
        icon={BellOff}
        title="Notifications are blocked"
        description="To hear about messages and calls, allow notifications in your phone's settings."
      >
        <Button label="Open Settings" isCompact onPress={ignoreEvent} />
      </Notice>
      <Notice
        tone="danger"
        icon={Siren}
        title="Your SOS is on"
        description="Family can see where you are."
      >
        <Button label="End" variant="destructive" isCompact onPress={ignoreEvent} />
      </Notice>
      <StaleDataNotice error="Can't reach the server." />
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
