import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { ActionTile } from '../../../ui/ActionTile';

interface MuteTileProps {
  isMuted: boolean;
  onChange: (isMuted: boolean) => void;
}

export function MuteTile({ isMuted, onChange }: MuteTileProps): ReactElement {
  return (
    <ActionTile
      role="switch"
      aria-label="Mute"
      aria-checked={isMuted}
      label={isMuted ? 'Muted' : 'Mute'}
      icon={isMuted ? BellOff : Bell}
      onPress={() => onChange(!isMuted)}
    />
  );
}
