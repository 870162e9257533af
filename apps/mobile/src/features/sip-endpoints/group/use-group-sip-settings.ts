import type { GroupSipSettings } from '@all-one/protocol';
import { useSession } from '../../../session/use-session';
import { formatPhoneNumber } from '../../users/phone-number';
import { useSipResource, type SipResource } from '../use-sip-resource';

export function useGroupSipSettings(
  conversationId: string,
  options: { shouldPoll: boolean },
): SipResource<GroupSipSettings> {
  const { sipEndpoints } = useSession();
  return useSipResource(
    `groupSipSettings/${conversationId}`,
    () => sipEndpoints.fetchGroupSettings(conversationId),
    options,
  );
}

/** The value of the row in the group's info. Undefined while loading. */
export function useGroupSipSummary(conversationId: string): string | undefined {
  const { data: settings } = useGroupSipSettings(conversationId, { shouldPoll: false });
  if (!settings) return undefined;
  return settings.phoneNumber === null ? 'Off' : formatPhoneNumber(settings.phoneNumber);
}
