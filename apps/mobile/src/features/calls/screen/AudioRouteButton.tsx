import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import type { AudioRoute } from '../../../platform/audio-routing';
import { AudioRouteSheet, ROUTE_LABELS, type AudioRouteProps } from './AudioRouteSheet';
import { CallButton } from './CallButton';
import { CallSwitch } from './CallSwitch';

const ROUTE_ICONS: Record<AudioRoute, LucideIcon> = {
  earpiece: Smartphone,
  speaker: Volume2,
  wired: Headphones,
  bluetooth: Bluetooth,
};

/** A speaker switch, which becomes a picker while a Bluetooth device is connected. */
export function AudioRouteButton(props: AudioRouteProps): ReactElement {
  const { availableRoutes, selectedRoute } = props.routes;
  if (availableRoutes.includes('bluetooth')) return <AudioRoutePicker {...props} />;

  const nonSpeakerRoute = availableRoutes.includes('wired') ? 'wired' : 'earpiece';
  return (
    <CallSwitch
      icon={ROUTE_ICONS.speaker}
      label={ROUTE_LABELS.speaker}
      isOn={selectedRoute === 'speaker'}
      onChange={(isOn) => props.onSelectRoute(isOn ? 'speaker' : nonSpeakerRoute)}
    />
  );
}

function AudioRoutePicker(props: AudioRouteProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { selectedRoute } = props.routes;
  return (
    <>
      <CallButton
        icon={ROUTE_ICONS[selectedRoute]}
        label={ROUTE_LABELS[selectedRoute]}
        aria-label={`Audio output: ${ROUTE_LABELS[selectedRoute]}`}
        variant={selectedRoute === 'earpiece' ? 'neutral' : 'selected'}
        onPress={() => setIsOpen(true)}
      />
      <AudioRouteSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
