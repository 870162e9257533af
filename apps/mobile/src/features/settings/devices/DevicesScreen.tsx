import type { ReactElement } from 'react';
import { DevicesView } from './DevicesView';
import { useDevices } from './use-devices';

export function DevicesScreen(): ReactElement {
  return <DevicesView {...useDevices()} />;
}
