import type { Story } from '../../../ui/story';
import {
  ALEX,
  createGroup,
  createProfile,
  LONG_NAME_PROFILE,
  TRAIL_CREW,
} from '../../conversations/conversation.fixtures';
import { ExampleConversation } from '../ExampleConversation.fixtures';
import {
  GROUP_MESSAGES,
  IMAGE_MESSAGES,
  LONG_MESSAGES,
  VARIED_MESSAGES,
} from '../history.fixtures';
import { createTimelineMessages, MAYA_CONVERSATION } from '../message.fixtures';

const GROUP = { conversation: TRAIL_CREW, messages: GROUP_MESSAGES };
const PARTIAL_HISTORY = { ...GROUP, messages: GROUP_MESSAGES.slice(2), hasOlder: true };
const HEBREW_PROFILE = createProfile(81, 'נועה לוי');
const ARABIC_PROFILE = createProfile(82, 'ليلى حسن');
const HEBREW_GROUP = createGroup(41, 'טיול בשבת', [
  ALEX,
  HEBREW_PROFILE,
  ARABIC_PROFILE,
  LONG_NAME_PROFILE,
]);

export const Direct: Story = () => (
  <ExampleConversation
    conversation={{ ...MAYA_CONVERSATION, defaultTtlSeconds: 3600 }}
    header={{ onlineCount: 1 }}
  />
);

export const Group: Story = () => <ExampleConversation {...GROUP} header={{ onlineCount: 3 }} />;

export const MessageKinds: Story = () => (
  <ExampleConversation messages={VARIED_MESSAGES} header={{ typingLabel: 'typing…' }} />
);

export const Unread: Story = () => (
  <ExampleConversation
    {...GROUP}
    initialUnreadRange={{ conversationId: TRAIL_CREW.id, firstSequence: 5, messageCount: 64 }}
    timeline={{ hasNewer: true, unreadCount: 60 }}
  />
);

export const Highlighted: Story = () => (
  <ExampleConversation {...GROUP} timeline={{ highlightedId: GROUP_MESSAGES[3]?.id }} />
);

export const Uploading: Story = () => <ExampleConversation messages={IMAGE_MESSAGES} />;

export const Downloading: Story = () => (
  <ExampleConversation messages={IMAGE_MESSAGES.slice(0, -1)} image={{ uri: null }} />
);

export const DownloadFailed: Story = () => (
  <ExampleConversation
    messages={IMAGE_MESSAGES.slice(0, -1)}
    image={{ uri: null, hasDownloadFailed: true }}
  />
);

export const LoadingHistory: Story = () => <ExampleConversation {...PARTIAL_HISTORY} />;

export const HistoryOffline: Story = () => (
  <ExampleConversation
    {...PARTIAL_HISTORY}
    header={{ connectionLabel: 'Waiting for network…' }}
    timeline={{ historyFailureCode: 'network_error' }}
  />
);

export const LongTitle: Story = () => (
  <ExampleConversation
    {...GROUP}
    conversation={{
      ...TRAIL_CREW,
      title: 'Saturday morning trail running and coffee',
      defaultTtlSeconds: 604_800,
    }}
  />
);

export const RightToLeft: Story = () => (
  <ExampleConversation
    conversation={HEBREW_GROUP}
    messages={createTimelineMessages(HEBREW_GROUP, [
      [LONG_NAME_PROFILE, 'Who is coming on Saturday?'],
      [HEBREW_PROFILE, 'אני באה! ניפגש בחניון בשמונה בבוקר, ומשם נמשיך ברגל.'],
      [ARABIC_PROFILE, 'سأحضر القهوة للجميع ☕'],
      [ALEX, 'מעולה, אביא את ה-GPS!'],
    ])}
    composer={{ text: 'נתראה בשבת!' }}
  />
);

export const LongMessage: Story = () => <ExampleConversation {...GROUP} messages={LONG_MESSAGES} />;

export const Loading: Story = () => (
  <ExampleConversation messages={[]} timeline={{ isLoading: true }} />
);

export const Empty: Story = () => <ExampleConversation messages={[]} />;
