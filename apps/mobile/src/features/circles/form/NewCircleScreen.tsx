import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { useSharingPermissions } from '../sharing/use-sharing-permissions';
import { CircleFormView } from './CircleFormView';
import { useCircleForm } from './use-circle-form';

export function NewCircleScreen({ navigation }: ScreenProps<'NewCircle'>): ReactElement {
  const { circles } = useSession();
  const requestPermissions = useSharingPermissions();
  const form = useCircleForm(
    '',
    async (name) => {
      await requestPermissions();
      return circles.createCircle(name);
    },
    (circleId) => navigation.replace('Circle', { circleId }),
  );
  return <CircleFormView {...form} isNew />;
}
