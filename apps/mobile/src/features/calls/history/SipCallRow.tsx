import type { SipCaller } from '@all-one/protocol';
import type { ReactElement } from 'react';
import {
  ActivityRowLayout,
  type ActivityRowLayoutProps,
} from '../../conversations/ActivityRowLayout';
import { getOwnerLabel } from '../../sip-endpoints/owner-label';
import { SipEndpointAvatar } from '../../sip-endpoints/SipEndpointAvatar';

interface SipCallRowProps extends Omit<ActivityRowLayoutProps, 'avatar' | 'title'> {
  sipCaller: SipCaller;
  currentUserId: string;
  onOpenOwner: (ownerId: string) => void;
}

/** An endpoint cannot be called back, so the row opens its owner's profile. */
export function SipCallRow({
  sipCaller: { endpointLabel, callerName, owner },
  currentUserId,
  onOpenOwner,
  ...layoutProps
}: SipCallRowProps): ReactElement {
  const ownerText = `Added by ${getOwnerLabel(owner, currentUserId)}`;
  const footnote = callerName === null ? ownerText : `${ownerText} · ${callerName}`;
  return (
    <ActivityRowLayout
      {...layoutProps}
      avatar={<SipEndpointAvatar />}
      title={endpointLabel}
      description={`desk phone, ${layoutProps.description}, ${footnote}`}
      footnote={footnote}
      onPress={() => onOpenOwner(owner.id)}
    />
  );
}
