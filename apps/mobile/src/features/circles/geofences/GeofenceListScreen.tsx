import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { CircleLoader } from '../CircleLoader';
import { GeofenceListView } from './GeofenceListView';

export function GeofenceListScreen({
  navigation,
  route,
}: ScreenProps<'GeofenceList'>): ReactElement {
  const { circleId } = route.params;
  return (
    <CircleLoader
      circleId={circleId}
      renderCircle={({ geofences }) => (
        <GeofenceListView
          geofences={geofences}
          onAdd={() => navigation.navigate('GeofenceEditor', { circleId })}
          onEdit={(geofence) => navigation.navigate('GeofenceEditor', { circleId, geofence })}
          onBack={() => navigation.goBack()}
        />
      )}
    />
  );
}
