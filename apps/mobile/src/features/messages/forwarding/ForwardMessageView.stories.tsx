import { ignoreEvent, type Story } from '../../../ui/story';
import {
  ALEX,
  createDirectConversation,
  FAMILY,
  JONAS,
  MAYA,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { ExampleImage } from '../ExampleConversation.fixtures';
import { createMessageItem, EXAMPLE_IMAGE, MAYA_CONVERSATION } from '../message.fixtures';
import { createQuote } from '../quote';
import { ForwardMessageView, type ForwardMessageViewProps } from './ForwardMessageView';

const ITEM = createMessageItem(MAYA_CONVERSATION, MAYA, 'Worth the early start', {
  image: EXAMPLE_IMAGE,
});
const PROPS: ForwardMessageViewProps = {
  quote: createQuote(ITEM.message, MAYA_CONVERSATION, ALEX.id),
  Thumbnail: ExampleImage,
  conversations: [
    MAYA_CONVERSATION,
    TRAIL_CREW,
    createDirectConversation(JONAS),
    FAMILY,
    createDirectConversation(PRIYA),
    createDirectConversation(OMAR),
  ],
  currentUserId: ALEX.id,
  hasFailed: false,
  isForwarding: false,
  onRetry: ignoreEvent,
  onForward: ignoreEvent,
  onBack: ignoreEvent,
};

export const Loaded: Story = () => <ForwardMessageView {...PROPS} />;

export const Loading: Story = () => (
  <ForwardMessageView {...PROPS} quote={null} conversations={undefined} />
);

export const NoResults: Story = () => <ForwardMessageView {...PROPS} conversations={[]} />;

export const Failed: Story = () => <ForwardMessageView {...PROPS} hasFailed />;
