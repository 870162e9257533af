import type { HoldState } from '@all-one/client';
import type { ReactElement } from 'react';
import { PermissionDialog } from '../../../session/PermissionDialog';
import { HoldPanel } from './HoldPanel';
import type { TalkControl } from './talk-control';
import { TalkHint } from './TalkHint';

export interface TalkOverlaysViewProps extends TalkControl {
  hold: HoldState | null;
}

/** What the talk button opens. Render it right after the input bar. */
export function TalkOverlaysView(control: TalkOverlaysViewProps): ReactElement {
  const { hold, hint } = control;
  return (
    <>
      {hold && <HoldPanel {...control} hold={hold} />}
      {!hold && hint !== null && <TalkHint text={hint} />}
      <PermissionDialog
        permission="microphone"
        isOpen={control.isPermissionDialogOpen}
        onClose={control.onClosePermissionDialog}
      />
    </>
  );
}
