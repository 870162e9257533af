import type { ReactElement } from 'react';
import { useDisplayedCall } from '../use-displayed-call';
import { CallBarView } from './CallBarView';

export function CallBar({ onPress }: { onPress: () => void }): ReactElement | null {
  const call = useDisplayedCall();
  return call && <CallBarView call={call} onPress={onPress} />;
}
