import type { ReactElement } from 'react';
import { useDisplayedCall } from '../use-displayed-call';
import { CallBarView } from './CallBarView';

interface CallBarProps {
  conversationId: string;
  onPress: () => void;
}

export function CallBar({ conversationId, onPress }: CallBarProps): ReactElement | null {
  const call = useDisplayedCall(conversationId);
  return call && <CallBarView call={call} onPress={onPress} />;
}
