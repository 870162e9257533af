import AudioLines from 'lucide-react-native/icons/audio-lines';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { SIGN_IN_FAILURE_TEXTS } from '../sign-in/sign-in-failure';
import type { AmazonConnector } from '../sign-in/use-amazon-connector';
import { PRIVACY_NOTE } from './privacy-note';

const INTRODUCTION_TEXTS = {
  title: 'Take Alexa with you',
  description: 'Connect your Amazon account, then talk or type to Alexa from your chats.',
};

export function ConnectPrompt({ isConnecting, failure, onConnect }: AmazonConnector): ReactElement {
  return (
    <EmptyState
      {...(failure ? SIGN_IN_FAILURE_TEXTS[failure] : INTRODUCTION_TEXTS)}
      icon={failure ? Link2Off : AudioLines}
      satelliteIcons={[Mic, Keyboard, Volume2]}
    >
      <Button label="Connect Amazon" isLoading={isConnecting} onPress={onConnect} />
      <Text variant="footnote" color="secondaryText" align="center">
        {PRIVACY_NOTE}
      </Text>
    </EmptyState>
  );
}
