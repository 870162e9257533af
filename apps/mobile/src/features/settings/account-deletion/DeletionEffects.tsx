import MessageCircleX from 'lucide-react-native/icons/message-circle-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';

export function DeletionEffects(): ReactElement {
  return (
    <Section>
      <ListRow
        title="Your profile is erased"
        subtitle="So are your email address, contacts, locations, SIP endpoints and Alexa link. Nobody gets your number again."
        icon={UserRoundX}
        iconGradient="orange"
      />
      <ListRow
        title="Your messages are deleted"
        subtitle="Everything you sent, photos included, also leaves other people's chats."
        icon={MessageCircleX}
        iconGradient="pink"
      />
      <ListRow
        title="You leave every group and circle"
        subtitle="One that you own passes to its longest-standing member."
        icon={UsersRound}
        iconGradient="violet"
      />
      <ListRow
        title="All your devices are signed out"
        subtitle="Each one erases its copy of your chats."
        icon={Smartphone}
        iconGradient="amber"
      />
    </Section>
  );
}
