import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { EndpointFormView } from './EndpointFormView';
import { useEndpointEditor } from './use-endpoint-editor';

export function EndpointFormScreen({ route }: ScreenProps<'SipEndpointForm'>): ReactElement {
  return <EndpointFormView {...useEndpointEditor(route.params)} />;
}
