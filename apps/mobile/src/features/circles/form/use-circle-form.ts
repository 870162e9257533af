import { circleRequestSchema } from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useFormExit } from '../../../ui/use-form-exit';
import type { CircleFormViewProps } from './CircleFormView';

/** `saveName` returns the circle's id. */
export function useCircleForm(
  initialName: string,
  saveName: (name: string) => Promise<string>,
  onSaved: (circleId: string) => void,
): Omit<CircleFormViewProps, 'isNew'> {
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(circleRequestSchema),
    defaultValues: { name: initialName },
  });
  const { discardDialog, exitSavedForm } = useFormExit(formState.isDirty);
  const { runAction, isPending, errorMessage } = useAsyncAction(async (name: string) => {
    const circleId = await saveName(name);
    exitSavedForm(() => onSaved(circleId));
  });
  return {
    control,
    isSubmitting: isPending,
    error: errorMessage,
    discardDialog,
    onSubmit: () => void handleSubmit(({ name }) => runAction(name))(),
    onBack: () => navigation.goBack(),
  };
}
