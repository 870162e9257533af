import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { GradientTile } from '../../ui/GradientTile';
import { Icon } from '../../ui/Icon';
import { PERSON_ROW_AVATAR_SIZE } from '../../ui/PersonRow';

/** The same for every endpoint, so that no label can make one look like a person. */
export function SipEndpointAvatar({
  size = PERSON_ROW_AVATAR_SIZE,
}: {
  size?: number;
}): ReactElement {
  return (
    <GradientTile gradient="blue" size={size}>
      <Icon icon={Building2} color="onFill" size={Math.round(size * 0.48)} />
    </GradientTile>
  );
}
