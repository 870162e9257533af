import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { useErrorToast } from '../../../session/use-error-toast';
import { useSession } from '../../../session/use-session';
import { useSessionValue } from '../../../session/use-session-value';
import { useSpeaker } from '../use-speaker';
import { SpeakerBannerView, type SpeakerBannerViewProps } from './SpeakerBannerView';

interface SpeakerBannerProps extends Pick<SpeakerBannerViewProps, 'link' | 'style'> {
  conversation: Conversation;
}

export function SpeakerBanner({
  conversation,
  ...viewProps
}: SpeakerBannerProps): ReactElement | null {
  const { liveAudio } = useSession().pushToTalk;
  const showErrorToast = useErrorToast();
  const speaker = useSpeaker(conversation);
  const isSilenced = useSessionValue('liveAudioChanged', () => liveAudio.isSilenced());
  // During a call nothing plays, so there is nothing to silence.
  const isSelected = useSessionValue(
    'liveAudioChanged',
    () => liveAudio.getSelectedConversationId() === conversation.id,
  );
  if (!speaker || !isSelected) return null;
  return (
    <SpeakerBannerView
      {...viewProps}
      speaker={speaker}
      isSilenced={isSilenced}
      onChangeSilenced={(value) => void liveAudio.setSilenced(value).catch(showErrorToast)}
    />
  );
}
