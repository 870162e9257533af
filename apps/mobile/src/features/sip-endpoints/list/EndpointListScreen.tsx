import type { ReactElement } from 'react';
import { EndpointListView } from './EndpointListView';
import { useEndpointList } from './use-endpoint-list';

export function EndpointListScreen(): ReactElement {
  return <EndpointListView {...useEndpointList()} />;
}
