import type { GroupSipSettings } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ConfirmationDialog, type ConfirmationState } from '../../../ui/ConfirmationDialog';
import { ErrorState } from '../../../ui/ErrorState';
import { FormScrollView } from '../../../ui/FormScrollView';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { StackHeader } from '../../../ui/StackHeader';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { isGroupOwner } from '../../conversations/groups/group-owner';
import { formatPhoneNumber } from '../../users/phone-number';
import { CopyRow } from '../CopyRow';
import { NotConfiguredNotice, NotConfiguredState } from '../NotConfigured';
import { SectionSkeleton } from '../SectionSkeleton';
import { GroupEndpointSection, type GroupEndpointSectionProps } from './GroupEndpointSection';
import { NoGroupNumber, type NoGroupNumberProps } from './NoGroupNumber';

export interface GroupSipViewProps
  extends Omit<GroupEndpointSectionProps, 'endpoints'>, NoGroupNumberProps {
  /** Undefined while loading. */
  settings: GroupSipSettings | undefined;
  error?: string;
  removeNumberDialog: ConfirmationState;
  onRemoveNumber: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function GroupSipView(props: GroupSipViewProps): ReactElement {
  return (
    <Screen variant="grouped">
      <StackHeader title="Desk phones" onBack={props.onBack} />
      <Content {...props} />
      <ConfirmationDialog
        {...props.removeNumberDialog}
        title="Remove the number?"
        description="Connected phones are cut off. You can get a new number later, but not this one."
        confirmLabel="Remove number"
        isDestructive
      />
    </Screen>
  );
}

function Content({ settings, error, ...props }: GroupSipViewProps): ReactElement {
  if (!settings && error !== undefined) {
    return (
      <ErrorState title="Couldn't load desk phones" description={error} onRetry={props.onRetry} />
    );
  }
  if (!settings) {
    return (
      <FormScrollView>
        <SectionSkeleton rowCount={2} />
        <SectionSkeleton title="Allowed phones" rowCount={2} />
      </FormScrollView>
    );
  }

  const { sipDomain, phoneNumber, endpoints } = settings;
  const isOwner = isGroupOwner(props.conversation, props.currentUserId);
  if (phoneNumber === null) {
    return sipDomain === null ? (
      <NotConfiguredState />
    ) : (
      <NoGroupNumber {...props} isOwner={isOwner} />
    );
  }
  return (
    <FormScrollView>
      {error !== undefined && <StaleDataNotice error={error} />}
      {sipDomain === null && <NotConfiguredNotice />}
      <Section footer="Dial it to listen to the walkie-talkie. Press the star key to talk, and again when you're done.">
        <CopyRow label="Group number" value={formatPhoneNumber(phoneNumber)} />
        {sipDomain !== null && (
          <CopyRow label="Full address" value={`${phoneNumber}@${sipDomain}`} />
        )}
      </Section>
      <GroupEndpointSection {...props} endpoints={endpoints} />
      {isOwner && (
        <Section>
          <ListRow title="Remove group number" tone="destructive" onPress={props.onRemoveNumber} />
        </Section>
      )}
    </FormScrollView>
  );
}
