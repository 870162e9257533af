import AudioLines from 'lucide-react-native/icons/audio-lines';
import KeyRound from 'lucide-react-native/icons/key-round';
import ServerOff from 'lucide-react-native/icons/server-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

interface NotConfiguredStateProps {
  /** A link remains if the operator has removed the credentials since it was made. */
  hasLink: boolean;
  onDisconnect: () => void;
}

export function NotConfiguredState({
  hasLink,
  onDisconnect,
}: NotConfiguredStateProps): ReactElement {
  return (
    <EmptyState
      icon={ServerOff}
      satelliteIcons={[Wrench, KeyRound, AudioLines]}
      title="Alexa isn't set up here"
      description="This server isn't registered with Amazon. Ask the person who runs it."
    >
      {hasLink && <Button label="Disconnect" variant="destructiveTinted" onPress={onDisconnect} />}
    </EmptyState>
  );
}
