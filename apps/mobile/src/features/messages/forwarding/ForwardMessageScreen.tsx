import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/navigation/routes';
import { ForwardMessageView } from './ForwardMessageView';
import { useForwardMessage } from './use-forward-message';

export function ForwardMessageScreen({ route }: ScreenProps<'ForwardMessage'>): ReactElement {
  const { conversationId, messageId } = route.params;
  return <ForwardMessageView {...useForwardMessage(conversationId, messageId)} />;
}
