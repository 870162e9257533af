import type { Circle } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { CircleLoader } from '../CircleLoader';
import { CircleInfoView } from './CircleInfoView';
import { useCircleInfo } from './use-circle-info';

export function CircleInfoScreen({ route }: ScreenProps<'CircleInfo'>): ReactElement {
  return <CircleLoader {...route.params} renderCircle={(circle) => <Info circle={circle} />} />;
}

function Info({ circle }: { circle: Circle }): ReactElement {
  return <CircleInfoView {...useCircleInfo(circle)} />;
}
