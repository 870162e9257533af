import type { ReactElement } from 'react';
import { MicrophonePermissionDialog } from '../../calls/MicrophonePermissionDialog';
import { HoldPanel } from './HoldPanel';
import type { TalkControl } from './talk-control';
import { TalkHint } from './TalkHint';

/** What the talk button opens. Render it right after the input bar. */
export function TalkOverlays(control: TalkControl): ReactElement {
  const { hold, hint } = control;
  return (
    <>
      {hold && <HoldPanel {...control} hold={hold} />}
      {!hold && hint !== null && <TalkHint text={hint} />}
      <MicrophonePermissionDialog
        isOpen={control.isPermissionDialogOpen}
        onClose={control.onClosePermissionDialog}
      />
    </>
  );
}
