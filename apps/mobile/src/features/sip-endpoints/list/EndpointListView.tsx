import { MAX_SIP_ENDPOINTS, type SipEndpointList } from '@all-one/protocol';
import Building2 from 'lucide-react-native/icons/building-2';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { STATUS_ROW_HEIGHT } from '../../../ui/StatusRow';
import { EndpointRow } from '../EndpointRow';
import { NotConfiguredNotice, NotConfiguredState } from '../NotConfigured';

export interface EndpointListViewProps {
  /** Undefined while loading. */
  list: SipEndpointList | undefined;
  error?: string;
  startOfTodayMs: number;
  onAdd: () => void;
  onOpen: (endpointId: string) => void;
  onRetry: () => void;
  onBack: () => void;
}

export function EndpointListView(props: EndpointListViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="SIP endpoints" onBack={props.onBack} />
      <Content {...props} />
    </Screen>
  );
}

function Content({ list, error, ...props }: EndpointListViewProps): ReactElement {
  if (!list && error !== undefined) {
    return (
      <ErrorState
        title="Couldn't load your endpoints"
        description={error}
        onRetry={props.onRetry}
      />
    );
  }
  if (!list) {
    return (
      <FormScrollView>
        <Card>
          <PersonListSkeleton rowCount={2} rowHeight={STATUS_ROW_HEIGHT} />
        </Card>
      </FormScrollView>
    );
  }

  const { sipDomain, endpoints } = list;
  if (endpoints.length === 0) {
    return sipDomain === null ? <NotConfiguredState /> : <NoEndpoints onAdd={props.onAdd} />;
  }
  const isFull = endpoints.length >= MAX_SIP_ENDPOINTS;
  const footer = isFull
    ? `You have ${MAX_SIP_ENDPOINTS} endpoints, which is the limit. Delete one to add another.`
    : `Each endpoint can call anyone on this server. You can have up to ${MAX_SIP_ENDPOINTS}.`;
  return (
    <FormScrollView>
      {error !== undefined && <StaleDataNotice error={error} />}
      {sipDomain === null && <NotConfiguredNotice />}
      <Section footer={sipDomain === null ? undefined : footer}>
        {endpoints.map((endpoint) => (
          <EndpointRow
            key={endpoint.id}
            endpoint={endpoint}
            startOfTodayMs={props.startOfTodayMs}
            onPress={() => props.onOpen(endpoint.id)}
          />
        ))}
        {!isFull && sipDomain !== null && (
          <ActionRow icon={Plus} title="Add endpoint" onPress={props.onAdd} />
        )}
      </Section>
    </FormScrollView>
  );
}

function NoEndpoints({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <EmptyState
      icon={Building2}
      satelliteIcons={[Phone, Server, Headset]}
      title="No endpoints yet"
      description="Connect a desk phone, softphone or PBX, and call anyone on this server by dialling their number."
    >
      <Button label="Add endpoint" icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
