import { Stack } from '../../app/navigation/stack';
import { EndpointDetailScreen } from './detail/EndpointDetailScreen';
import { EndpointFormScreen } from './form/EndpointFormScreen';
import { GroupSipScreen } from './group/GroupSipScreen';
import { EndpointListScreen } from './list/EndpointListScreen';

export const SIP_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="SipEndpointList" component={EndpointListScreen} />
    <Stack.Screen name="SipEndpointForm" component={EndpointFormScreen} />
    <Stack.Screen name="SipEndpointDetail" component={EndpointDetailScreen} />
    <Stack.Screen name="GroupSipSettings" component={GroupSipScreen} />
  </Stack.Group>
);
