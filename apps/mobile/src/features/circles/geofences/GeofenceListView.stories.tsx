import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { HOME, SCHOOL } from '../circle.fixtures';
import { GeofenceListView, type GeofenceListViewProps } from './GeofenceListView';

function Example(props: Partial<GeofenceListViewProps>): ReactElement {
  return (
    <GeofenceListView
      geofences={[HOME, SCHOOL]}
      onAdd={ignoreEvent}
      onEdit={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const WithGeofences: Story = () => <Example />;

export const Empty: Story = () => <Example geofences={[]} />;
