import type { AssistantStatus } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { ErrorState } from '../../../ui/ErrorState';
import { Screen } from '../../../ui/Screen';
import { StackHeader } from '../../../ui/StackHeader';
import { ConnectPrompt } from './ConnectPrompt';
import { LinkDetails, type LinkDetailsProps } from './LinkDetails';
import { LinkSkeleton } from './LinkSkeleton';
import { NotConfiguredState } from './NotConfiguredState';

export interface AssistantLinkViewProps extends Omit<LinkDetailsProps, 'link'> {
  status: AssistantStatus | null;
  /** Why the status could not be fetched. A cached status is shown instead, if there is one. */
  error?: string;
  disconnectDialog: ConfirmationState;
  onRetry: () => void;
  onBack: () => void;
}

export function AssistantLinkView(props: AssistantLinkViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Alexa" onBack={props.onBack} />
      <LinkContent {...props} />
      <ConfirmationDialog
        {...props.disconnectDialog}
        title="Disconnect Alexa?"
        description="Your Assistant chat is deleted from all your devices. You can connect again at any time."
        confirmLabel="Disconnect and delete"
        isDestructive
      />
    </Screen>
  );
}

function LinkContent(props: AssistantLinkViewProps): ReactElement {
  const { status, error } = props;
  if (!status && error !== undefined) {
    return (
      <ErrorState
        title="Couldn't load Alexa's status"
        description={error}
        onRetry={props.onRetry}
      />
    );
  }
  if (!status) return <LinkSkeleton />;
  if (!status.isConfigured) {
    return <NotConfiguredState hasLink={status.link !== null} onDisconnect={props.onDisconnect} />;
  }
  if (!status.link) return <ConnectPrompt {...props.connector} />;
  return <LinkDetails {...props} link={status.link} />;
}
