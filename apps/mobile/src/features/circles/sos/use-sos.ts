import { SECOND_MS, SOS_COUNTDOWN_SECONDS } from '@all-one/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { subscribeToForeground } from '../../../platform/foreground';
import { useServices } from '../../../platform/services';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import { useCountdown } from '../../../ui/use-countdown';
import type { CircleParamList } from '../routes';
import type { SosViewProps } from './SosView';

/** Leaving the screen during the countdown cancels the SOS. */
export function useSos({ circleId, name }: CircleParamList['Sos']): SosViewProps {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { circles } = useSession();
  const { remainingSeconds } = useCountdown(SOS_COUNTDOWN_SECONDS * SECOND_MS);
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await circles.startSos(circleId);
    haptics.playEffect('success');
    if (navigation.isFocused()) navigation.popTo('Circle', { circleId });
  });
  const isCountingDown = !isPending && errorMessage === undefined;

  const handleTick = useEffectEvent((seconds: number) => {
    if (!isCountingDown) return;
    if (seconds > 0) haptics.playEffect('impact');
    else runAction();
  });
  useEffect(() => handleTick(remainingSeconds), [remainingSeconds]);
  // Locking the phone can suspend the countdown's timer, so it sends the SOS at once.
  useEffect(() => subscribeToForeground(() => handleTick(0)), []);

  return {
    circleName: name,
    remainingSeconds,
    isSending: isPending,
    error: errorMessage,
    onSend: runAction,
    onClose: () => navigation.goBack(),
  };
}
