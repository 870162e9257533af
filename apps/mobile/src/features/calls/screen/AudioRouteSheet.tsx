import type { ReactElement } from 'react';
import type { AudioRoute, AudioRoutes } from '../../../platform/audio-routing';
import { OptionList } from '../../../ui/OptionList';
import { Sheet } from '../../../ui/Sheet';

export const ROUTE_LABELS: Record<AudioRoute, string> = {
  earpiece: 'Phone',
  speaker: 'Speaker',
  wired: 'Headset',
  bluetooth: 'Bluetooth',
};

export interface AudioRouteProps {
  routes: AudioRoutes;
  onSelectRoute: (route: AudioRoute) => void;
}

interface AudioRouteSheetProps extends AudioRouteProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AudioRouteSheet({
  routes,
  onSelectRoute,
  ...sheetProps
}: AudioRouteSheetProps): ReactElement {
  function selectRoute(route: AudioRoute): void {
    sheetProps.onClose();
    onSelectRoute(route);
  }

  return (
    <Sheet {...sheetProps} title="Audio output">
      <OptionList
        options={routes.availableRoutes.map((value) => ({ value, label: ROUTE_LABELS[value] }))}
        selectedValue={routes.selectedRoute}
        onSelect={selectRoute}
      />
    </Sheet>
  );
}
