import type { ReactElement } from 'react';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { Screen } from '../../ui/Screen';

export function ConversationListScreen(): ReactElement {
  return (
    <Screen>
      <LargeTitleHeader title="Chats" />
    </Screen>
  );
}
