import type { SipEndpointDetail } from '@all-one/protocol';
import Building2 from 'lucide-react-native/icons/building-2';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Server from 'lucide-react-native/icons/server';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { IconButton } from '../../../ui/IconButton';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { STATUS_ROW_HEIGHT } from '../../../ui/StatusRow';
import { SectionSkeleton } from '../SectionSkeleton';
import { EndpointDialogs, type EndpointDialogsProps } from './EndpointDialogs';
import { EndpointSections, type EndpointSectionsProps } from './EndpointSections';

export interface EndpointDetailViewProps
  extends Omit<EndpointSectionsProps, 'endpoint'>, EndpointDialogsProps {
  /** Undefined while loading, and null if the endpoint has been deleted. */
  endpoint: SipEndpointDetail | null | undefined;
  onRename: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function EndpointDetailView(props: EndpointDetailViewProps): ReactElement {
  const { endpoint, onRename, onBack } = props;
  const renameButton = endpoint && (
    <IconButton icon={Pencil} label="Rename endpoint" color="accent" onPress={onRename} />
  );
  return (
    <Screen variant="grouped">
      <StackHeader
        title={endpoint?.label ?? 'SIP endpoint'}
        actions={renameButton}
        onBack={onBack}
      />
      <Content {...props} />
      <EndpointDialogs {...props} />
    </Screen>
  );
}

function Content({ endpoint, ...props }: EndpointDetailViewProps): ReactElement {
  const { error, onRetry, onBack } = props;
  if (endpoint) return <EndpointSections {...props} endpoint={endpoint} />;
  if (endpoint === null) {
    return (
      <EmptyState
        icon={Building2}
        satelliteIcons={[PhoneOff, Server, X]}
        title="This endpoint was deleted"
        description="Its sign-in details no longer work."
      >
        <Button label="Back to endpoints" onPress={onBack} />
      </EmptyState>
    );
  }
  if (error !== undefined) {
    return <ErrorState title="Couldn't load this endpoint" description={error} onRetry={onRetry} />;
  }
  return (
    <FormScrollView>
      <Card>
        <PersonListSkeleton rowCount={1} rowHeight={STATUS_ROW_HEIGHT} />
      </Card>
      <SectionSkeleton title="Sign-in details" rowCount={3} />
      <SectionSkeleton title="Allowed addresses" rowCount={2} />
    </FormScrollView>
  );
}
