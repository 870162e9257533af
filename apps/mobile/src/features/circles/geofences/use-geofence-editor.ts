import {
  type Circle,
  type Geofence,
  geofenceRequestSchema,
  getDistanceMeters,
} from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useServices } from '../../../platform/services';
import { useAsyncAction } from '../../../session/use-async-action';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useSession } from '../../../session/use-session';
import { useFormExit } from '../../../ui/use-form-exit';
import type { AreaPickerProps } from './AreaPicker';
import type { GeofenceEditorViewProps } from './GeofenceEditorView';
import { useAreaPicker } from './use-area-picker';

/** A map reports its centre rounded to a pixel, which is not a change by the user. */
const CENTER_TOLERANCE_METERS = 15;

function hasAreaChanged(geofence: Geofence, { center, radiusMeters }: AreaPickerProps): boolean {
  const hasMoved = getDistanceMeters(geofence, center ?? geofence) > CENTER_TOLERANCE_METERS;
  return hasMoved || radiusMeters !== geofence.radiusMeters;
}

export function useGeofenceEditor(
  circle: Circle,
  geofence: Geofence | undefined,
): GeofenceEditorViewProps {
  const navigation = useAppNavigation();
  const services = useServices();
  const { circles } = useSession();
  const [id] = useState(() => geofence?.id ?? services.generateUuid());
  const areaPicker = useAreaPicker(circle, geofence);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(geofenceRequestSchema.pick({ name: true })),
    defaultValues: { name: geofence?.name ?? '' },
  });

  const { discardDialog, exitSavedForm } = useFormExit(
    formState.isDirty || (geofence !== undefined && hasAreaChanged(geofence, areaPicker)),
  );
  const goBack = (): void => navigation.goBack();

  const saveAction = useAsyncAction(async (name: string) => {
    const { center, radiusMeters } = areaPicker;
    if (!center) return;
    await circles.saveGeofence(circle.id, { ...center, id, name, radiusMeters });
    exitSavedForm(goBack);
  });
  const deleteAction = useConfirmedAction(async () => {
    await circles.deleteGeofence(circle.id, id);
    exitSavedForm(goBack);
  });

  return {
    isNew: !geofence,
    control,
    areaPicker,
    isSaving: saveAction.isPending,
    error: saveAction.errorMessage,
    deleteDialog: deleteAction.dialog,
    discardDialog,
    onSave: () => void handleSubmit(({ name }) => saveAction.runAction(name))(),
    onDelete: deleteAction.openDialog,
    onBack: goBack,
  };
}
