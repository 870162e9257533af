import type { Circle } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { CircleLoader } from './CircleLoader';
import { CircleConsentView } from './join/CircleConsentView';
import { useInvitationConsent } from './join/use-circle-consent';
import { CircleMapView } from './map/CircleMapView';
import { useCircleMap } from './map/use-circle-map';

export function CircleScreen({ route }: ScreenProps<'Circle'>): ReactElement {
  const { circleId, userId } = route.params;
  return (
    <CircleLoader
      circleId={circleId}
      renderCircle={(circle) =>
        circle.ownStatus === 'invited' ? (
          <Invitation circle={circle} />
        ) : (
          <CircleMap circle={circle} userId={userId} />
        )
      }
    />
  );
}

function Invitation({ circle }: { circle: Circle }): ReactElement {
  return <CircleConsentView {...useInvitationConsent(circle)} />;
}

function CircleMap({ circle, userId }: { circle: Circle; userId?: string }): ReactElement {
  return <CircleMapView {...useCircleMap(circle, userId)} />;
}
