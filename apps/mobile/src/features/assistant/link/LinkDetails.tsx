import type { AssistantStatus } from '@all-one/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { getReconnectText } from '../sign-in/sign-in-failure';
import type { AmazonConnector } from '../sign-in/use-amazon-connector';
import { AccountRow } from './AccountRow';
import { UsageTips } from './UsageTips';

export interface LinkDetailsProps {
  link: NonNullable<AssistantStatus['link']>;
  connector: AmazonConnector;
  onOpenConversation: (conversationId: string) => void;
  onDisconnect: () => void;
}

export function LinkDetails({
  link,
  connector,
  onOpenConversation,
  onDisconnect,
}: LinkDetailsProps): ReactElement {
  const isExpired = link.state === 'expired';
  return (
    <FormScrollView>
      <Section footer={isExpired ? getReconnectText(connector.failure) : undefined}>
        <AccountRow state={link.state} linkedAt={link.linkedAt} />
      </Section>
      {isExpired ? (
        <Button
          label="Reconnect"
          isLoading={connector.isConnecting}
          onPress={connector.onConnect}
        />
      ) : (
        <Button
          label="Open Assistant"
          icon={MessageCircle}
          onPress={() => onOpenConversation(link.conversationId)}
        />
      )}
      <UsageTips />
      <Section>
        <ListRow title="Disconnect" tone="destructive" onPress={onDisconnect} />
      </Section>
    </FormScrollView>
  );
}
