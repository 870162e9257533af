import { BUILT_IN_AUDIO_ROUTES } from '../../../platform/audio-routing';
import type { Story } from '../../../ui/story';
import { JONAS, OMAR, PRIYA } from '../../conversations/conversation.fixtures';
import { createDisplayedCall } from '../call.fixtures';
import { ExampleCall } from './ExampleCall.fixtures';
import { createGroupCall, LARGE_GROUP, OTHER_MEMBERS } from './group-call.fixtures';

export const Two: Story = () => <ExampleCall call={createGroupCall([OMAR])} />;
export const Three: Story = () => <ExampleCall call={createGroupCall([OMAR, PRIYA])} />;
export const Four: Story = () => (
  <ExampleCall
    call={createGroupCall([OMAR, PRIYA], [JONAS])}
    routes={{ ...BUILT_IN_AUDIO_ROUTES, selectedRoute: 'speaker' }}
  />
);
export const Eight: Story = () => (
  <ExampleCall call={createGroupCall(OTHER_MEMBERS.filter((member) => member !== JONAS))} />
);
export const RingingMoreThanFit: Story = () => (
  <ExampleCall call={createGroupCall([], OTHER_MEMBERS)} />
);
export const Full: Story = () => (
  <ExampleCall call={createDisplayedCall({ endReason: 'call_full' }, LARGE_GROUP)} />
);
