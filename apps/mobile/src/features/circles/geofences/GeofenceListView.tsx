import { type Geofence, MAX_GEOFENCES_PER_CIRCLE } from '@all-one/protocol';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../session/error-messages';
import { ActionRow } from '../../../ui/ActionRow';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Icon } from '../../../ui/Icon';
import { PERSON_ROW_AVATAR_SIZE, PersonRow } from '../../../ui/PersonRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { formatMeters } from '../location-labels';

export interface GeofenceListViewProps {
  geofences: Geofence[];
  onAdd: () => void;
  onEdit: (geofence: Geofence) => void;
  onBack: () => void;
}

export function GeofenceListView(props: GeofenceListViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Places" onBack={props.onBack} />
      <Content {...props} />
    </Screen>
  );
}

function Content({ geofences, onAdd, onEdit }: GeofenceListViewProps): ReactElement {
  if (geofences.length === 0) {
    return (
      <EmptyState
        icon={MapPinHouse}
        satelliteIcons={[GraduationCap, Bell, Briefcase]}
        title="No places yet"
        description="Save home, school or work, and your circle is told when someone arrives or leaves."
      >
        <Button label="Add a place" icon={Plus} onPress={onAdd} />
      </EmptyState>
    );
  }

  const isFull = geofences.length >= MAX_GEOFENCES_PER_CIRCLE;
  const footer = isFull
    ? getFailureMessage('too_many_geofences')
    : 'Your circle is told when someone arrives or leaves. Every member can edit places.';
  return (
    <FormScrollView>
      <Section footer={footer}>
        {!isFull && <ActionRow icon={Plus} title="Add a place" onPress={onAdd} />}
        {geofences.map((geofence) => (
          <PersonRow
            key={geofence.id}
            avatar={
              <Avatar
                name=""
                colorSeed={geofence.name}
                placeholderIcon={MapPin}
                size={PERSON_ROW_AVATAR_SIZE}
              />
            }
            title={geofence.name}
            subtitle={`${formatMeters(geofence.radiusMeters)} radius`}
            trailing={<Icon icon={ChevronRight} color="secondaryText" size={18} />}
            onPress={() => onEdit(geofence)}
          />
        ))}
      </Section>
    </FormScrollView>
  );
}
