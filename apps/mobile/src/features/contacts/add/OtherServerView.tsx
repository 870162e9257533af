import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { getOtherServerMessage } from '../other-server-message';

interface OtherServerViewProps {
  linkServerUrl: string;
  ownServerUrl: string;
  onBack: () => void;
}

export function OtherServerView({
  linkServerUrl,
  ownServerUrl,
  onBack,
}: OtherServerViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Add contact" onBack={onBack} />
      <EmptyState
        icon={Server}
        satelliteIcons={[Link, UserRound, Hash]}
        title="They're on another server"
        description={getOtherServerMessage(linkServerUrl, ownServerUrl)}
      >
        <Button label="Close" variant="tinted" onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
