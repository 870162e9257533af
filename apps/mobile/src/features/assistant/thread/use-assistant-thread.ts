import { useAppNavigation } from '../../../app/navigation/routes';
import { useAsyncAction } from '../../../session/use-async-action';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useConnectionLabel } from '../../../session/use-connection-label';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useAmazonConnector } from '../sign-in/use-amazon-connector';
import { useLinkState } from '../use-assistant-status';
import type { AssistantThreadViewProps } from './AssistantThreadView';

export function useAssistantThread(
  conversationId: string,
): Omit<AssistantThreadViewProps, 'timeline' | 'composer'> {
  const { conversations, messages } = useSession();
  const navigation = useAppNavigation();
  const clearAction = useConfirmedAction(() => conversations.clearHistory(conversationId));
  const { runAction: askQuestion } = useAsyncAction(
    (body: string) => messages.sendMessage({ conversationId, body }),
    useErrorToast(),
  );

  return {
    linkState: useLinkState(),
    connectionLabel: useConnectionLabel(),
    connector: useAmazonConnector(),
    menu: {
      clearDialog: clearAction.dialog,
      onClearHistory: clearAction.openDialog,
      onOpenSettings: () => navigation.navigate('AssistantLink'),
    },
    onAsk: askQuestion,
    onBack: () => navigation.goBack(),
  };
}
