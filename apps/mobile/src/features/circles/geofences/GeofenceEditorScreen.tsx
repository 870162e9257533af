import type { Circle, Geofence } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { CircleLoader } from '../CircleLoader';
import { GeofenceEditorView } from './GeofenceEditorView';
import { useGeofenceEditor } from './use-geofence-editor';

export function GeofenceEditorScreen({ route }: ScreenProps<'GeofenceEditor'>): ReactElement {
  const { circleId, geofence } = route.params;
  return (
    <CircleLoader
      circleId={circleId}
      renderCircle={(circle) => <Editor circle={circle} geofence={geofence} />}
    />
  );
}

function Editor({ circle, geofence }: { circle: Circle; geofence?: Geofence }): ReactElement {
  return <GeofenceEditorView {...useGeofenceEditor(circle, geofence)} />;
}
