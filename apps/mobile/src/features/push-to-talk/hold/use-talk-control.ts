import { isSavedOutcome, type HoldEndReason, type HoldOutcome } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';
import type { HapticEffect } from '../../../platform/haptics';
import { useServices } from '../../../platform/services';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { findSpeakerProfile } from '../speaker-label';
import { useSpeaker } from '../use-speaker';
import { ASSISTANT_OUTCOME_HINTS, getOutcomeHint } from './outcome-hints';
import type { HoldMode, TalkControl } from './talk-control';

const HINT_TIMEOUT_MS = 3000;
const OUTCOME_EFFECTS: Partial<Record<HoldOutcome, HapticEffect>> = {
  sent: 'success',
  time_limit: 'success',
  discarded: 'selection',
  too_short: 'selection',
};

export function useTalkControl(
  conversation: Conversation,
  onSent: () => void,
  replyToId?: string,
): TalkControl {
  const { pushToTalk } = useSession();
  const { haptics } = useServices();
  const showErrorToast = useErrorToast();
  const [mode, setMode] = useState<HoldMode>('press');
  const [hint, setHint] = useState<string | null>(null);
  const [isPermissionDialogOpen, setIsPermissionDialogOpen] = useState(false);
  const scheduleHintDismissal = useDebouncedCallback(() => setHint(null), HINT_TIMEOUT_MS);
  const isHolding = useSessionValue(
    'holdChanged',
    () => pushToTalk.getHoldState()?.conversationId === conversation.id,
  );

  function showOutcome(outcome: HoldOutcome): void {
    const speaker = findSpeakerProfile(conversation, pushToTalk.speakers.getSpeakers());
    haptics.playEffect(OUTCOME_EFFECTS[outcome] ?? 'error');
    const isAssistant = conversation.type === 'assistant';
    setHint(isAssistant ? ASSISTANT_OUTCOME_HINTS[outcome] : getOutcomeHint(outcome, speaker));
    scheduleHintDismissal();
    setIsPermissionDialogOpen(outcome === 'microphone_denied');
    if (isSavedOutcome(outcome)) onSent();
  }

  function startHold(newMode: HoldMode): void {
    setMode(newMode);
    setHint(null);
    pushToTalk.startHold(conversation, replyToId).then(showOutcome, showErrorToast);
  }

  return {
    isHolding,
    mode,
    slideDistance: useSharedValue(0),
    hasOtherSpeaker: useSpeaker(conversation) !== null,
    hint,
    isPermissionDialogOpen,
    onStart: startHold,
    onEnd: useCallback((reason: HoldEndReason) => pushToTalk.endHold(reason), [pushToTalk]),
    onClosePermissionDialog: () => setIsPermissionDialogOpen(false),
  };
}
