import type { ReactElement } from 'react';
import { BUILT_IN_AUDIO_ROUTES, type AudioRoutes } from '../../../platform/audio-routing';
import { Overlay } from '../../../ui/Overlay';
import { ignoreEvent } from '../../../ui/story';
import { createDisplayedCall } from '../call.fixtures';
import { CallView, type CallViewProps } from './CallView';

export const BLUETOOTH_ROUTES: AudioRoutes = {
  selectedRoute: 'bluetooth',
  availableRoutes: ['earpiece', 'speaker', 'bluetooth'],
};

export function ExampleCall(props: Partial<CallViewProps>): ReactElement {
  return (
    <Overlay label="Call" onClose={ignoreEvent}>
      <CallView
        call={createDisplayedCall()}
        routes={BUILT_IN_AUDIO_ROUTES}
        onSelectRoute={ignoreEvent}
        onAccept={ignoreEvent}
        onDecline={ignoreEvent}
        onInvite={ignoreEvent}
        onChangeMuted={ignoreEvent}
        onHangUp={ignoreEvent}
        onCallAgain={ignoreEvent}
        onClose={ignoreEvent}
        {...props}
      />
    </Overlay>
  );
}
