import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { EndpointDetailView } from './EndpointDetailView';
import { useEndpointDetail } from './use-endpoint-detail';

export function EndpointDetailScreen(props: ScreenProps<'SipEndpointDetail'>): ReactElement {
  return <EndpointDetailView {...useEndpointDetail(props)} />;
}
