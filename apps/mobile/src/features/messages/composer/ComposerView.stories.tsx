import { ignoreEvent, type Story } from '../../../ui/story';
import { ALEX, createDirectConversation, MAYA } from '../../conversations/conversation.fixtures';
import { ExampleConversation } from '../ExampleConversation.fixtures';
import { DIRECT_MESSAGES } from '../history.fixtures';
import { createMessageItem, EXAMPLE_IMAGE, MAYA_CONVERSATION } from '../message.fixtures';
import { RequestBarView } from './RequestBarView';
import { RestrictionBar } from './RestrictionBar';

const IMAGE_MESSAGE = createMessageItem(MAYA_CONVERSATION, MAYA, null, {
  image: EXAMPLE_IMAGE,
}).message;
const OWN_MESSAGE = createMessageItem(MAYA_CONVERSATION, ALEX, 'On my way 🚗').message;
const DELETED_PEER = { ...MAYA, displayName: null, isDeleted: true };

export const Replying: Story = () => (
  <ExampleConversation
    composer={{
      target: { action: 'reply', message: IMAGE_MESSAGE },
      text: 'Is that the ridge we climbed last year, or the one behind it?',
    }}
  />
);

export const Editing: Story = () => (
  <ExampleConversation
    composer={{ target: { action: 'edit', message: OWN_MESSAGE }, text: 'On my way, 10 min' }}
  />
);

export const TooLong: Story = () => (
  <ExampleConversation composer={{ text: 'All work and no play. '.repeat(460) }} />
);

export const Request: Story = () => (
  <ExampleConversation
    messages={DIRECT_MESSAGES.slice(0, 3)}
    notice={
      <RequestBarView
        inviter={MAYA}
        isGroup={false}
        onAccept={ignoreEvent}
        onBlock={ignoreEvent}
        onReport={ignoreEvent}
      />
    }
  />
);

export const Blocked: Story = () => (
  <ExampleConversation
    composer={null}
    notice={
      <RestrictionBar reason="blocked" peer={MAYA} isUnblocking={false} onUnblock={ignoreEvent} />
    }
  />
);

export const DeletedAccount: Story = () => (
  <ExampleConversation
    conversation={createDirectConversation(DELETED_PEER)}
    messages={DIRECT_MESSAGES.slice(5, 6)}
    composer={null}
    notice={
      <RestrictionBar
        reason="accountDeleted"
        peer={DELETED_PEER}
        isUnblocking={false}
        onUnblock={ignoreEvent}
      />
    }
  />
);
