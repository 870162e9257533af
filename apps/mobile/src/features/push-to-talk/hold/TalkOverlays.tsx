import type { ReactElement } from 'react';
import { useSessionValue } from '../../../session/use-session-value';
import type { TalkControl } from './talk-control';
import { TalkOverlaysView } from './TalkOverlaysView';
import { useHoldFeedback } from './use-hold-feedback';

/** Subscribes to the hold itself, so that the meter's updates do not render the composer. */
export function TalkOverlays(control: TalkControl): ReactElement {
  const hold = useSessionValue('holdChanged', ({ pushToTalk }) =>
    control.isHolding ? pushToTalk.getHoldState() : null,
  );
  useHoldFeedback(hold);
  return <TalkOverlaysView {...control} hold={hold} />;
}
