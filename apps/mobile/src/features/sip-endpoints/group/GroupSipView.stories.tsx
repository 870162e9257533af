import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE, OPEN_DIALOG } from '../../contacts/contact.fixtures';
import { ALEX, MAYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { GROUP_SETTINGS } from '../endpoint.fixtures';
import { GroupSipView, type GroupSipViewProps } from './GroupSipView';

const NO_NUMBER = { ...GROUP_SETTINGS, phoneNumber: null, endpoints: [] };
const PERMITTED_ENDPOINTS = GROUP_SETTINGS.endpoints.filter(({ isPermitted }) => isPermitted);

function Example(props: Partial<GroupSipViewProps>): ReactElement {
  return (
    <GroupSipView
      conversation={TRAIL_CREW}
      currentUserId={ALEX.id}
      settings={GROUP_SETTINGS}
      isAssigningNumber={false}
      removeNumberDialog={{ ...OPEN_DIALOG, isOpen: false }}
      onAssignNumber={ignoreEvent}
      onRemoveNumber={ignoreEvent}
      onChangePermitted={ignoreEvent}
      onAddEndpoint={ignoreEvent}
      onRetry={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const AsOwner: Story = () => <Example />;
export const AsMember: Story = () => (
  <Example
    currentUserId={MAYA.id}
    settings={{ ...GROUP_SETTINGS, endpoints: PERMITTED_ENDPOINTS }}
  />
);
export const NoEndpoints: Story = () => <Example settings={{ ...GROUP_SETTINGS, endpoints: [] }} />;
export const NoNumber: Story = () => <Example settings={NO_NUMBER} />;
export const NoNumberAsMember: Story = () => (
  <Example currentUserId={MAYA.id} settings={NO_NUMBER} />
);
export const NotConfigured: Story = () => <Example settings={{ ...NO_NUMBER, sipDomain: null }} />;
export const RemovingNumber: Story = () => <Example removeNumberDialog={OPEN_DIALOG} />;
export const Loading: Story = () => <Example settings={undefined} />;
export const Offline: Story = () => <Example settings={undefined} error={OFFLINE_MESSAGE} />;
