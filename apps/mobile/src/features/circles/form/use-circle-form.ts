import { circleRequestSchema } from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useDiscardConfirmation } from '../../../ui/use-discard-confirmation';
import type { CircleFormViewProps } from './CircleFormView';

export function useCircleForm(
  initialName: string,
  submitName: (name: string) => Promise<void>,
): Omit<CircleFormViewProps, 'isNew'> {
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(circleRequestSchema),
    defaultValues: { name: initialName },
  });
  const { runAction, isPending, errorMessage } = useAsyncAction(submitName);
  return {
    control,
    isSubmitting: isPending,
    error: errorMessage,
    discardDialog: useDiscardConfirmation(formState.isDirty && !isPending),
    onSubmit: () => void handleSubmit(({ name }) => runAction(name))(),
    onBack: () => navigation.goBack(),
  };
}
