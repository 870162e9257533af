import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { OFFLINE_MESSAGE, OPEN_DIALOG } from '../../contacts/contact.fixtures';
import {
  ALEX,
  createDirectConversation,
  createSummary,
  MAYA,
  TRAIL_CREW,
} from '../conversation.fixtures';
import { ExampleConversationList } from './ExampleConversationList.fixtures';
import { RowOverlays, type RowOverlaysProps } from './RowOverlays';

function Example(props: Partial<RowOverlaysProps>): ReactElement {
  return (
    <>
      <ExampleConversationList />
      <RowOverlays
        selectedSummary={createSummary(createDirectConversation(MAYA), { unreadCount: 1 })}
        currentUserId={ALEX.id}
        isSheetOpen={false}
        removalDialog={{ ...OPEN_DIALOG, isOpen: false }}
        onAction={ignoreEvent}
        onCloseSheet={ignoreEvent}
        {...props}
      />
    </>
  );
}

export const Actions: Story = () => <Example isSheetOpen />;

export const Deleting: Story = () => <Example removalDialog={OPEN_DIALOG} />;

export const LeaveFailed: Story = () => (
  <Example
    selectedSummary={createSummary(TRAIL_CREW)}
    removalDialog={{ ...OPEN_DIALOG, error: OFFLINE_MESSAGE }}
  />
);
