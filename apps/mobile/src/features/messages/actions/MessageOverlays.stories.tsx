import type { ReactElement } from 'react';
import { ignoreEvent, type Story } from '../../../ui/story';
import { ALEX, MAYA, OMAR, PRIYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { ExampleConversation } from '../ExampleConversation.fixtures';
import { GROUP_MESSAGES, ITINERARY } from '../history.fixtures';
import { createMessageItem } from '../message.fixtures';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { EmojiSheet } from './EmojiSheet';
import { FullTextSheet } from './FullTextSheet';
import { MessageInfoSheet } from './MessageInfoSheet';
import { MessageMenu } from './MessageMenu';

const OWN_ITEM = createMessageItem(TRAIL_CREW, ALEX, "We'll wait at the hut", {
  reactions: [{ userId: MAYA.id, emoji: '🙏' }],
});
const LONG_ITEM = createMessageItem(TRAIL_CREW, PRIYA, 'North path is closed. '.repeat(40), {
  reactions: [{ userId: ALEX.id, emoji: '👍' }],
});
const PARTLY_READ_GROUP = {
  ...TRAIL_CREW,
  members: TRAIL_CREW.members.map((member) => ({
    ...member,
    lastReadSequence: member.id === OMAR.id ? 0 : 1,
  })),
};

function renderOverGroup(overlay: ReactElement): ReactElement {
  return (
    <ExampleConversation conversation={TRAIL_CREW} messages={GROUP_MESSAGES}>
      {overlay}
    </ExampleConversation>
  );
}

export const Menu: Story = () =>
  renderOverGroup(
    <MessageMenu
      item={OWN_ITEM}
      bubbleFrame={{ x: 156, y: 400, width: 222, height: 38 }}
      onClose={ignoreEvent}
    />,
  );

export const MenuOfLongMessage: Story = () =>
  renderOverGroup(
    <MessageMenu
      item={LONG_ITEM}
      bubbleFrame={{ x: 46, y: 600, width: 236, height: 700 }}
      onClose={ignoreEvent}
    />,
  );

export const Emoji: Story = () =>
  renderOverGroup(<EmojiSheet isOpen message={OWN_ITEM.message} onClose={ignoreEvent} />);

export const FullText: Story = () =>
  renderOverGroup(
    <FullTextSheet
      isOpen
      item={createMessageItem(TRAIL_CREW, PRIYA, ITINERARY)}
      onClose={ignoreEvent}
    />,
  );

export const Info: Story = () =>
  renderOverGroup(
    <MessageInfoSheet
      isOpen
      conversation={PARTLY_READ_GROUP}
      message={OWN_ITEM.message}
      onClose={ignoreEvent}
    />,
  );

export const Delete: Story = () =>
  renderOverGroup(
    <DeleteMessageDialog
      isOpen
      message={OWN_ITEM.message}
      onConfirm={ignoreEvent}
      onCancel={ignoreEvent}
    />,
  );
