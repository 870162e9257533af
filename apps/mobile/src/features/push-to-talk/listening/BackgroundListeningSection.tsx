import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';

const MUTED_FOOTER = 'While this chat is muted, you hear it live only when it is open.';
const FOOTER =
  Platform.OS === 'ios'
    ? 'Keeps playing when you leave the app or lock the screen. iOS pauses the app once the chat goes quiet; after that you get voice messages.'
    : 'Plays this chat out loud while you use other apps or the screen is off, for as long as Android lets All One stay connected.';

export interface BackgroundListening {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

interface BackgroundListeningSectionProps extends BackgroundListening {
  isMuted: boolean;
}

export function BackgroundListeningSection({
  isMuted,
  ...switchProps
}: BackgroundListeningSectionProps): ReactElement {
  return (
    <Section title="Walkie-talkie" footer={isMuted ? MUTED_FOOTER : FOOTER}>
      <SwitchRow {...switchProps} title="Listen in background" icon={Radio} iconGradient="orange" />
    </Section>
  );
}
