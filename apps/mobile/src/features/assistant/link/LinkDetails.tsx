import type { AssistantStatus } from '@all-one/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { AmazonConnector } from '../sign-in/use-amazon-connector';
import { AccountRow } from './AccountRow';
import { ReconnectNotice } from './ReconnectNotice';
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
  return (
    <FormScrollView>
      <Section>
        <AccountRow state={link.state} linkedAt={link.linkedAt} />
      </Section>
      {link.state === 'expired' ? (
        <ReconnectNotice {...connector} />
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
