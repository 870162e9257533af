import useSWR from 'swr';
import { useAppNavigation } from '../../../app/navigation/routes';
import { getErrorMessage } from '../../../session/error-messages';
import { useConfirmedAction } from '../../../session/use-confirmed-action';
import { useSession } from '../../../session/use-session';
import { useOpenConversation } from '../../conversations/use-open-conversation';
import { useAmazonConnector } from '../sign-in/use-amazon-connector';
import { useAssistantStatus } from '../use-assistant-status';
import type { AssistantLinkViewProps } from './AssistantLinkView';

export function useAssistantLink(): AssistantLinkViewProps {
  const { assistant } = useSession();
  const navigation = useAppNavigation();
  const refresh = useSWR<void, unknown>('assistantStatus', () => assistant.refreshStatus());
  const disconnectAction = useConfirmedAction(() => assistant.disconnectAccount());

  return {
    status: useAssistantStatus(),
    error: refresh.error ? getErrorMessage(refresh.error) : undefined,
    connector: useAmazonConnector(),
    disconnectDialog: disconnectAction.dialog,
    onOpenConversation: useOpenConversation(),
    onDisconnect: disconnectAction.openDialog,
    onRetry: () => void refresh.mutate(),
    onBack: () => navigation.goBack(),
  };
}
