import type { SipCaller } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { Text } from '../../../ui/Text';
import { getOwnerLabel } from '../../sip-endpoints/owner-label';

interface SipCallerDetailsProps {
  sipCaller: SipCaller;
  currentUserId: string;
}

export function SipCallerDetails({
  sipCaller,
  currentUserId,
}: SipCallerDetailsProps): ReactElement {
  return (
    <>
      <Text color="secondaryOnFill" align="center">
        Desk phone call · added by {getOwnerLabel(sipCaller.owner, currentUserId)}
      </Text>
      {sipCaller.callerName !== null && (
        <Text variant="subhead" color="secondaryOnFill" align="center" numberOfLines={2}>
          Caller ID: {sipCaller.callerName}
        </Text>
      )}
    </>
  );
}
