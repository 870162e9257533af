import type { SipEndpointDetail, UpdateSipEndpointRequest } from '@all-one/protocol';
import { useSession } from '../../../session/use-session';
import { useSipResource, type SipResource } from '../use-sip-resource';

interface EndpointResource extends SipResource<SipEndpointDetail | null> {
  updateEndpoint: (changes: UpdateSipEndpointRequest) => Promise<unknown>;
}

export function useEndpoint(endpointId: string): EndpointResource {
  const { sipEndpoints } = useSession();
  const resource = useSipResource(
    `sipEndpoints/${endpointId}`,
    () => sipEndpoints.fetchEndpoint(endpointId),
    { shouldPoll: true },
  );
  return {
    ...resource,
    updateEndpoint: (changes) =>
      resource.mutate(sipEndpoints.updateEndpoint(endpointId, changes), { revalidate: false }),
  };
}
