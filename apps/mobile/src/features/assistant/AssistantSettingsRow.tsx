import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { LINK_STATE_LABELS, type LinkState } from './link-state';

export interface AssistantSettingsRowProps {
  linkState: LinkState | null;
  onPress: () => void;
}

export function AssistantSettingsRow({
  linkState,
  onPress,
}: AssistantSettingsRowProps): ReactElement {
  return (
    <ListRow
      title="Alexa"
      value={linkState ? LINK_STATE_LABELS[linkState] : undefined}
      icon={AudioLines}
      iconGradient="blue"
      hasChevron
      onPress={onPress}
    />
  );
}
