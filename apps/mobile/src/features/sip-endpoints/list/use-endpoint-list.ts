import type { SipEndpointList } from '@all-one/protocol';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { useStartOfToday } from '../../../session/use-start-of-today';
import { summarizeEndpoints } from '../endpoint-labels';
import { useSipResource, type SipResource } from '../use-sip-resource';
import type { EndpointListViewProps } from './EndpointListView';

function useEndpoints(options: { shouldPoll: boolean }): SipResource<SipEndpointList> {
  const { sipEndpoints } = useSession();
  return useSipResource('sipEndpoints', () => sipEndpoints.fetchEndpoints(), options);
}

/** The value of the row in Settings. Undefined while loading. */
export function useSipEndpointSummary(): string | undefined {
  const { data: list } = useEndpoints({ shouldPoll: false });
  return list && summarizeEndpoints(list);
}

export function useEndpointList(): EndpointListViewProps {
  const navigation = useAppNavigation();
  const { data: list, error, mutate } = useEndpoints({ shouldPoll: true });
  return {
    list,
    error,
    startOfTodayMs: useStartOfToday(),
    onAdd: () => navigation.navigate('SipEndpointForm'),
    onOpen: (endpointId) => navigation.navigate('SipEndpointDetail', { endpointId }),
    onRetry: () => void mutate(),
    onBack: () => navigation.goBack(),
  };
}
