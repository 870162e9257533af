import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { GradientTile } from '../../ui/GradientTile';
import { Icon } from '../../ui/Icon';

export function AssistantAvatar({ size }: { size: number }): ReactElement {
  return (
    <GradientTile gradient="blue" size={size}>
      <Icon icon={AudioLines} color="onFill" size={size / 2} />
    </GradientTile>
  );
}
