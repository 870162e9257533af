import AudioLines from 'lucide-react-native/icons/audio-lines';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link2 from 'lucide-react-native/icons/link-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { Spinner } from '../../../ui/Spinner';

export interface CompletionStateProps {
  /** Why the request to the server failed. */
  error?: string;
  onRetry: () => void;
}

/** Follows the user's consent, until the server has linked the account. */
export function CompletionState({ error, onRetry }: CompletionStateProps): ReactElement {
  if (error !== undefined) {
    return <ErrorState title="Couldn't finish connecting" description={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={Link2}
      satelliteIcons={[KeyRound, Smartphone, AudioLines]}
      title="Connecting Alexa…"
      description="You're signed in to Amazon. This takes only a moment."
    >
      <Spinner />
    </EmptyState>
  );
}
