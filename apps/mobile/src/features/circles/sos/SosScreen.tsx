import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { SosView } from './SosView';
import { useSos } from './use-sos';

export function SosScreen({ route }: ScreenProps<'Sos'>): ReactElement {
  return <SosView {...useSos(route.params)} />;
}
