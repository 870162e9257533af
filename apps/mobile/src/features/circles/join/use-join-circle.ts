import { findFormattedInviteCode, INVITE_CODE_LENGTH } from '@all-one/protocol';
import { useState } from 'react';
import { useAppNavigation } from '../../../app/navigation/routes';
import { getErrorMessage, type MessageOverrides } from '../../../session/error-messages';
import { useAsyncAction } from '../../../session/use-async-action';
import { useSession } from '../../../session/use-session';
import { useOpenCircle } from '../use-open-circle';
import type { JoinCircleViewProps } from './JoinCircleView';

export const INVITE_CODE_MESSAGES: MessageOverrides = {
  invalid_request: `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
  not_found: "That code isn't right, or it has expired. Ask for a new one.",
};

export function useJoinCircle(): JoinCircleViewProps {
  const navigation = useAppNavigation();
  const { circles, userId } = useSession();
  const openCircle = useOpenCircle();
  const [text, setText] = useState('');

  const { runAction, isPending, error, clearError } = useAsyncAction(async () => {
    const preview = await circles.previewCircle(text);
    if (!navigation.isFocused()) return;
    const isMember = preview.members.some((member) => member.id === userId);
    if (isMember) openCircle({ circleId: preview.id });
    else navigation.navigate('CircleConsent', { inviteCode: text, preview });
  });

  return {
    text,
    isSubmitting: isPending,
    error: error ? getErrorMessage(error, INVITE_CODE_MESSAGES) : undefined,
    onChangeText: (newText) => {
      setText(findFormattedInviteCode(newText) ?? newText);
      clearError();
    },
    onSubmit: runAction,
    onBack: () => navigation.goBack(),
  };
}
