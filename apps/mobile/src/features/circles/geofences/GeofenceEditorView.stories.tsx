import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE } from '../../contacts/contact.fixtures';
import { CLOSED_DIALOG, CLOSED_DISCARD_DIALOG, SCHOOL } from '../circle.fixtures';
import type { AreaPickerProps } from './AreaPicker';
import { GeofenceEditorView, type GeofenceEditorViewProps } from './GeofenceEditorView';

const AREA_PICKER: AreaPickerProps = {
  hasMap: true,
  center: SCHOOL,
  radiusMeters: SCHOOL.radiusMeters,
  focusArea: { center: SCHOOL, radiusMeters: 2 * SCHOOL.radiusMeters },
  isLocating: false,
  onChangeCenter: ignoreEvent,
  onChangeRadius: ignoreEvent,
  onReleaseRadius: ignoreEvent,
  onLocate: ignoreEvent,
};

function Example(props: Partial<GeofenceEditorViewProps>): ReactElement {
  const { control } = useForm({ defaultValues: { name: SCHOOL.name } });
  return (
    <GeofenceEditorView
      isNew={false}
      control={control}
      areaPicker={AREA_PICKER}
      isSaving={false}
      deleteDialog={CLOSED_DIALOG}
      discardDialog={CLOSED_DISCARD_DIALOG}
      onSave={ignoreEvent}
      onDelete={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const Editing: Story = () => <Example />;

export const Offline: Story = () => <Example isNew error={OFFLINE_MESSAGE} />;

export const WithoutMap: Story = () => (
  <Example isNew areaPicker={{ ...AREA_PICKER, hasMap: false, center: undefined }} />
);
