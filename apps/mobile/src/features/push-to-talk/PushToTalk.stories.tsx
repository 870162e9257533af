import type { HoldState } from '@all-one/client';
import type { ComponentProps, ReactElement } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { ignoreEvent, type Story } from '../../ui/story';
import {
  ALEX,
  createProfile,
  OMAR,
  PRIYA,
  TRAIL_CREW,
} from '../conversations/conversation.fixtures';
import { ExampleConversationList } from '../conversations/list/ExampleConversationList.fixtures';
import { ExampleConversation } from '../messages/ExampleConversation.fixtures';
import { createTimelineMessages } from '../messages/message.fixtures';
import { createSpeechLevels, createVoice } from '../voice-messages/voice.fixtures';
import { getOutcomeHint } from './hold/outcome-hints';
import { SipEndpointBarView } from './listening/SipEndpointBarView';
import { SpeakerBannerView } from './listening/SpeakerBannerView';

const MESSAGES = createTimelineMessages(TRAIL_CREW, [
  [PRIYA, 'North path is closed at the bridge. Taking the ridge instead.'],
  [ALEX, "We'll wait at the hut"],
  [OMAR, null, { kind: 'voice', voice: createVoice(5) }],
  [ALEX, null, { kind: 'voice', voice: createVoice(3), status: 'sent' }],
  [PRIYA, 'Ten minutes out 👍'],
]);
const HOLD: HoldState = {
  conversationId: TRAIL_CREW.id,
  isAssistantRequest: false,
  phase: 'live',
  durationMs: 3100,
  levels: createSpeechLevels(31, 1),
  listenerCount: 3,
};
const BANNER_PROPS = { speaker: OMAR, isSilenced: false, onChangeSilenced: ignoreEvent };
const LONG_FIRST_NAME_PROFILE = createProfile(72, 'Maximiliana-Featherstonehaugh Montgomery');

function ExampleGroup(props: ComponentProps<typeof ExampleConversation>): ReactElement {
  return (
    <ExampleConversation
      {...props}
      conversation={TRAIL_CREW}
      messages={MESSAGES}
      header={{ onlineCount: 3 }}
    />
  );
}

export const Connecting: Story = () => (
  <ExampleGroup talk={{ hold: { ...HOLD, phase: 'starting', durationMs: 0, levels: [] } }} />
);

export const Holding: Story = () => <ExampleGroup talk={{ hold: HOLD }} />;

export const Sliding: Story = () => (
  <ExampleGroup talk={{ hold: HOLD, slideDistance: makeMutable(76) }} />
);

export const NearTimeLimit: Story = () => (
  <ExampleGroup talk={{ hold: { ...HOLD, durationMs: 56_000, levels: createSpeechLevels(560) } }} />
);

export const Offline: Story = () => <ExampleGroup talk={{ hold: { ...HOLD, phase: 'local' } }} />;

export const Toggled: Story = () => <ExampleGroup talk={{ hold: HOLD, mode: 'toggle' }} />;

export const ShortTap: Story = () => (
  <ExampleGroup talk={{ hint: getOutcomeHint('too_short', null) }} />
);

export const MicrophoneDenied: Story = () => (
  <ExampleGroup talk={{ isPermissionDialogOpen: true }} />
);

export const Listening: Story = () => (
  <ExampleGroup
    talk={{ hasOtherSpeaker: true }}
    speakerBanner={<SpeakerBannerView {...BANNER_PROPS} />}
  />
);

export const SipEndpointConnected: Story = () => (
  <ExampleGroup banner={<SipEndpointBarView label="Front desk is listening" />} />
);

export const SipEndpointSpeaking: Story = () => (
  <ExampleGroup
    banner={<SipEndpointBarView label="Front desk is connected" />}
    talk={{ hasOtherSpeaker: true }}
    speakerBanner={
      <SpeakerBannerView {...BANNER_PROPS} speaker={{ ...OMAR, sipEndpointLabel: 'Front desk' }} />
    }
  />
);

export const SilencedAndRefused: Story = () => (
  <ExampleGroup
    talk={{
      hasOtherSpeaker: true,
      hint: getOutcomeHint('speaker_busy', LONG_FIRST_NAME_PROFILE),
    }}
    speakerBanner={
      <SpeakerBannerView {...BANNER_PROPS} speaker={LONG_FIRST_NAME_PROFILE} isSilenced />
    }
  />
);

export const ListeningElsewhere: Story = () => (
  <>
    <ExampleConversationList speakers={[{ conversationId: TRAIL_CREW.id, userId: OMAR.id }]} />
    <SpeakerBannerView
      {...BANNER_PROPS}
      link={{ label: 'Trail crew', onPress: ignoreEvent }}
      style={{ top: 106 }}
    />
  </>
);
