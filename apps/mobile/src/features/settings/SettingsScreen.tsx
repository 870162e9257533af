import type { ReactElement } from 'react';
import { useAppNavigation } from '../../app/navigation/routes';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen variant="grouped">
      <LargeTitleHeader title="Settings" />
      <ListRow title="Edit profile" hasChevron onPress={() => navigation.navigate('Profile')} />
    </Screen>
  );
}
