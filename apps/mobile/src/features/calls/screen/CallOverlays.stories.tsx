import type { Profile } from '@all-one/protocol';
import type { ReactElement, ReactNode } from 'react';
import { PermissionDialog } from '../../../session/PermissionDialog';
import { ModalLayerHost } from '../../../ui/ModalLayerHost';
import { Overlay } from '../../../ui/Overlay';
import { ignoreEvent, type Story } from '../../../ui/story';
import { ColorSchemeContext } from '../../../ui/theme';
import { ALEX, JONAS, OMAR, PRIYA, TRAIL_CREW } from '../../conversations/conversation.fixtures';
import { ExampleCallHistory } from '../history/ExampleCallHistory.fixtures';
import { AudioRouteSheet } from './AudioRouteSheet';
import { BLUETOOTH_ROUTES, ExampleCall } from './ExampleCall.fixtures';
import { createGroupCall, LARGE_GROUP, OTHER_MEMBERS } from './group-call.fixtures';
import { InviteSheet } from './InviteSheet';

/** Equals CallView's own host, because CallView opens a sheet only on a press. */
function SheetHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Overlay label="Sheet" onClose={ignoreEvent}>
      <ColorSchemeContext value="dark">
        <ModalLayerHost>{children}</ModalLayerHost>
      </ColorSchemeContext>
    </Overlay>
  );
}

function InviteExample({
  members,
  joined,
  ringing,
}: Record<'members' | 'joined' | 'ringing', Profile[]>): ReactElement {
  const call = createGroupCall(joined, ringing);
  return (
    <>
      <ExampleCall call={call} />
      <SheetHost>
        <InviteSheet
          isOpen
          members={members}
          participants={call.participants}
          onInvite={ignoreEvent}
          onClose={ignoreEvent}
        />
      </SheetHost>
    </>
  );
}

export const Invite: Story = () => (
  <InviteExample members={TRAIL_CREW.members} joined={[OMAR]} ringing={[JONAS]} />
);
export const InviteWhenFull: Story = () => (
  <InviteExample
    members={LARGE_GROUP.members}
    joined={OTHER_MEMBERS.filter((member) => member !== JONAS)}
    ringing={[]}
  />
);
export const InviteWhenAllJoined: Story = () => (
  <InviteExample members={[ALEX, OMAR, PRIYA]} joined={[OMAR, PRIYA]} ringing={[]} />
);

export const AudioRoutes: Story = () => (
  <>
    <ExampleCall routes={BLUETOOTH_ROUTES} />
    <SheetHost>
      <AudioRouteSheet
        isOpen
        routes={BLUETOOTH_ROUTES}
        onSelectRoute={ignoreEvent}
        onClose={ignoreEvent}
      />
    </SheetHost>
  </>
);

export const MicrophoneDenied: Story = () => (
  <>
    <ExampleCallHistory />
    <PermissionDialog permission="microphone" isOpen onClose={ignoreEvent} />
  </>
);
