import type { Circle } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { CircleLoader } from '../CircleLoader';
import { CircleInviteView } from './CircleInviteView';
import { useCircleInvite } from './use-circle-invite';

export function CircleInviteScreen({ route }: ScreenProps<'CircleInvite'>): ReactElement {
  return <CircleLoader {...route.params} renderCircle={(circle) => <Invite circle={circle} />} />;
}

function Invite({ circle }: { circle: Circle }): ReactElement {
  return <CircleInviteView {...useCircleInvite(circle)} />;
}
