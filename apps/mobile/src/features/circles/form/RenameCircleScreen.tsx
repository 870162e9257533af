import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { useSession } from '../../../session/use-session';
import { CircleFormView } from './CircleFormView';
import { useCircleForm } from './use-circle-form';

export function RenameCircleScreen({
  navigation,
  route,
}: ScreenProps<'RenameCircle'>): ReactElement {
  const { circles } = useSession();
  const form = useCircleForm(
    route.params.name,
    async (name) => {
      await circles.renameCircle(route.params.circleId, name);
      return route.params.circleId;
    },
    () => navigation.goBack(),
  );
  return <CircleFormView {...form} isNew={false} />;
}
