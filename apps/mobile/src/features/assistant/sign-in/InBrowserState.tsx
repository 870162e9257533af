import AudioLines from 'lucide-react-native/icons/audio-lines';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

interface InBrowserStateProps {
  onOpenBrowser: () => void;
  onCancel: () => void;
}

export function InBrowserState({ onOpenBrowser, onCancel }: InBrowserStateProps): ReactElement {
  return (
    <EmptyState
      icon={Globe}
      satelliteIcons={[KeyRound, Link2, AudioLines]}
      title="Finish in your browser"
      description="Sign in to Amazon there, then let your browser open this app."
    >
      <Button label="Open browser again" variant="tinted" onPress={onOpenBrowser} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </EmptyState>
  );
}
