import { useEffect, type ReactElement } from 'react';
import { logUnexpectedError } from '../../session/log-unexpected-error';
import { useSession } from '../../session/use-session';
import { useSessionValue } from '../../session/use-session-value';
import { useMessageContext, type VoiceContentProps } from '../messages/message-context';
import { usePlaybackErrorToast } from './use-playback-error-toast';
import { VoiceContentView } from './VoiceContentView';

export function VoiceContent(props: VoiceContentProps): ReactElement {
  const { message } = props;
  const { attachmentId, format } = props.voice;
  const { files, voicePlayer } = useSession();
  const { onAction } = useMessageContext();
  const showErrorToast = usePlaybackErrorToast();
  const playback = useSessionValue('playbackChanged', () => voicePlayer.getState(message.id));

  // Prefetching makes Play instant, and possible offline. Play repeats a failed download.
  useEffect(() => {
    if (attachmentId) files.getVoiceAttachmentUri(attachmentId, format).catch(logUnexpectedError);
  }, [files, attachmentId, format]);

  return (
    <VoiceContentView
      {...props}
      playback={playback}
      onToggle={() => onAction('togglePlayback', message)}
      onSeek={(positionMs) =>
        void voicePlayer.seekMessage(message, positionMs).catch(showErrorToast)
      }
      onCycleRate={() => onAction('cyclePlaybackRate', message)}
    />
  );
}
